import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { createStyles, spacing } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A full-width strip that shows only while the phone is offline. The tab bar includes one. */
export function OfflineIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;

  return (
    <View role="status" aria-live="polite" style={styles.strip} testID="offline-indicator">
      <Icon name="cloud-offline" size={13} color="textSecondary" />
      <Text variant="smallLabel" color="textSecondary" style={styles.label}>
        {t("common.offline")}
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
