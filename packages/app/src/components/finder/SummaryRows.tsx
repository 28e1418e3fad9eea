import type { VisiblePeak } from "@toposcope/shared/panorama";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { spacing } from "../../theme";
import { Icon, IconButton, Spinner, Text, Touchable, type IconName } from "../ui";

export function PeakRow({ peak, onPress }: { peak: VisiblePeak; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrowScreen = useIsNarrowScreen();
  const facts = [
    format.elevation(peak.elevationM).text,
    t("finder.peakDistance", { distance: format.distance(peak.distanceM).text }),
    !isNarrowScreen && peak.area,
  ];

  // One line each: a height that depended on the peak would move the labels, and so the focus.
  return (
    <Touchable onPress={onPress} style={styles.row} testID="finder-peak-card">
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={1}>
          {peak.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Icon name="chevron-forward" color="caption" />
    </Touchable>
  );
}

interface StatusRowProps {
  title: string;
  message: string;
  /** Without an icon the row shows a spinner. */
  icon?: IconName;
  /** Keeps the height of a `PeakRow`, for a state that alternates with one. */
  isSingleLine?: boolean;
  onRetry?: () => void;
}

export function StatusRow({ title, message, icon, isSingleLine, onRetry }: StatusRowProps) {
  const { t } = useTranslation();
  const numberOfLines = isSingleLine ? 1 : undefined;

  return (
    <View aria-live="polite" style={styles.row} testID="finder-status">
      {icon ? <Icon name={icon} size={24} color="caption" /> : <Spinner />}
      <View style={styles.text}>
        <Text variant="row" numberOfLines={numberOfLines}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={numberOfLines}>
          {message}
        </Text>
      </View>
      {onRetry && (
        <IconButton
          icon="refresh"
          color="primary"
          accessibilityLabel={t("common.retry")}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  retry: { marginHorizontal: -spacing.sm },
});
