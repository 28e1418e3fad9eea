import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLiveStatistics } from "../../hooks/tracking/useLiveStatistics";
import { useReachedSummit } from "../../hooks/tracking/useReachedSummit";
import { useRecorderSnapshot } from "../../hooks/tracking/useTracking";
import { useFormat } from "../../hooks/useFormat";
import { sizes, spacing, useTheme } from "../../theme";
import { hasSignal, type Recording } from "../../tracking/recording";
import { FontScaleLimit, Icon, Text, Touchable } from "../ui";
import { STATUS_STYLES } from "./trackingIcons";

const SUMMIT_STYLE = { tone: "success", icon: "trophy" } as const;

/** Shows an unfinished recording above the tab bar, and leads back to it. */
export function RecordingBanner() {
  const { recording } = useRecorderSnapshot();
  return (
    recording && (
      <FontScaleLimit>
        <LiveBanner recording={recording} />
      </FontScaleLimit>
    )
  );
}

function LiveBanner({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { status, totals } = useLiveStatistics(recording);
  const isSummitShown = useReachedSummit(recording) !== null && hasSignal(status);
  const { tone, icon } = isSummitShown ? SUMMIT_STYLE : STATUS_STYLES[status];

  return (
    <View style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <Touchable
        accessibilityHint={t("tracking.openRecording")}
        onPress={() => router.navigate("/track")}
        style={styles.banner}
        testID="recording-banner"
      >
        <Icon name={icon} size={14} color={tone} />
        <Text variant="control" color={tone} numberOfLines={1} style={styles.status}>
          {t(isSummitShown ? "tracking.summitReached" : `tracking.status.${status}`)}
        </Text>
        <Text variant="control" color={tone} style={styles.figures}>
          {`${format.elapsedTime(totals.durationS)} · ${format.preciseDistance(totals.distanceM).text}`}
        </Text>
        <Icon name="chevron-forward" size={16} color={tone} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  status: { flex: 1 },
  figures: { fontVariant: ["tabular-nums"] },
});
