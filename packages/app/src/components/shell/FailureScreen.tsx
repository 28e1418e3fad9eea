import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { useErrorText } from "../../hooks/useErrorText";
import { createStyles, spacing } from "../../theme";
import { EmptyState, Text } from "../ui";

interface FailureScreenProps {
  title: string;
  error: Error;
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on neither the router nor the databases. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorText = useErrorText();
  const { cause, message } = getErrorText(error);

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={styles.content}
      testID="failure-screen"
    >
      <EmptyState
        icon="alert"
        title={title}
        message={message}
        action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      >
        {cause === "unknown" && (
          <Text variant="caption" align="center" numberOfLines={4} selectable>
            {error.message}
          </Text>
        )}
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: spacing.xxl },
}));
