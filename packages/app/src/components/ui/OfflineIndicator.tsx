import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { createStyles, spacing } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A full-width strip that shows only while the phone is offline or climbs wait to sync. */
export function OfflineIndicator({ pendingCount = 0 }: { pendingCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline && pendingCount === 0) return null;

  const pendingKey = isOnline ? "challenges.sync.pending" : "challenges.sync.offlinePending";

  return (
    <View role="status" aria-live="polite" style={styles.strip} testID="offline-indicator">
      <Icon name={isOnline ? "sync" : "cloud-offline"} size={13} color="textSecondary" />
      <Text variant="smallLabel" color="textSecondary" style={styles.label}>
        {pendingCount > 0 ? t(pendingKey, { count: pendingCount }) : t("common.offline")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingVertical: 5,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
