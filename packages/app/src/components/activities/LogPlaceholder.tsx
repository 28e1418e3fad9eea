import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { EmptyState, ErrorState, ListSkeleton, type IconName } from "../ui";

interface LogPlaceholderProps {
  query: UseQueryResult;
  icon: IconName;
  title: string;
  message: string;
  testID: string;
}

/** The loading, failed and empty states of a list that recordings fill. */
export function LogPlaceholder({ query, ...emptyProps }: LogPlaceholderProps) {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {query.isPending && <ListSkeleton rowCount={5} />}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          {...emptyProps}
          action={{
            label: t("activities.empty.action"),
            icon: "radio-button-on",
            onPress: () => router.navigate("/track"),
            testID: "activities-start-tracking",
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
