import type { Forecast } from "@toposcope/shared/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CachedQuery } from "../../hooks/useCachedQuery";
import { useIsOnline } from "../../hooks/useIsOnline";
import { radii, spacing } from "../../theme";
import { Icon, IconButton, Skeleton, Text } from "../ui";

/** Replaces the days while they load, after a failure, and when all of them have passed. */
export function ForecastFallback({ query }: { query: CachedQuery<Forecast> }) {
  const { t } = useTranslation();
  const failureKey = useIsOnline() ? "unavailable" : "notSaved";

  if (query.isPending) {
    return (
      <View accessible aria-busy aria-label={t("common.loading")} style={styles.skeleton}>
        <Skeleton height={96} radius={radii.control} />
        <Skeleton height={35} />
      </View>
    );
  }
  return (
    <View style={styles.notice} testID="forecast-unavailable">
      <Icon name="cloud-offline-outline" size={24} color="caption" />
      <Text style={styles.message}>{t(`forecast.${query.data ? "expired" : failureKey}`)}</Text>
      <IconButton
        icon="refresh"
        color="primary"
        accessibilityLabel={t("common.retry")}
        onPress={query.refetch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
  notice: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingLeft: spacing.xs },
  message: { flex: 1 },
});
