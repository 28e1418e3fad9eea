import { findSampleAt } from "@toposcope/shared/route";
import type { TrackSample } from "@toposcope/shared/tracking";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Replay } from "../../hooks/activities/useReplay";
import { useFormat } from "../../hooks/useFormat";
import { radii, sizes, spacing } from "../../theme";
import { Card, IconButton, Slider, Text } from "../ui";

const SLIDER_STEP_COUNT = 500;

/** Plays and scrubs the replay, and shows the time of day at the cursor. */
export function ReplayBar({ samples, replay }: { samples: TrackSample[]; replay: Replay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = replay.distanceM ?? 0;
  const totalDistanceM = samples.at(-1)!.distanceM;

  return (
    <Card variant="floating" style={styles.bar}>
      <IconButton
        icon={replay.isPlaying ? "pause" : "play"}
        color="primary"
        accessibilityLabel={t(`activities.replay.${replay.isPlaying ? "pause" : "play"}`)}
        onPress={replay.togglePlayback}
        testID="replay-toggle"
      />
      <Slider
        value={distanceM}
        min={0}
        max={totalDistanceM}
        step={totalDistanceM / SLIDER_STEP_COUNT}
        onChange={replay.seekTo}
        accessibilityLabel={t("activities.replay.position")}
        valueText={format.distance(distanceM).text}
        style={styles.slider}
        testID="replay-slider"
      />
      <Text variant="control" maxFontSizeMultiplier={1.3} style={styles.time} testID="replay-time">
        {dayjs(findSampleAt(samples, distanceM)!.timeMs).format("HH:mm")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.mapButton,
    flexDirection: "row",
    alignItems: "center",
    padding: 0,
    paddingLeft: spacing.xs,
    borderRadius: radii.pill,
  },
  slider: { flex: 1 },
  time: { paddingLeft: spacing.md, paddingRight: spacing.lg, fontVariant: ["tabular-nums"] },
});
