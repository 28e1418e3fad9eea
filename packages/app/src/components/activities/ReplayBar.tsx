import { findSampleAt } from "@toposcope/shared/route";
import type { TrackSample } from "@toposcope/shared/tracking";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Replay } from "../../hooks/activities/useReplay";
import { useFormat } from "../../hooks/useFormat";
import { radii, spacing } from "../../theme";
import { PlaybackBar } from "../playback/PlaybackBar";
import { Card } from "../ui";

/** Plays and scrubs the replay, and shows the time of day at the cursor. */
export function ReplayBar({ samples, replay }: { samples: TrackSample[]; replay: Replay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = replay.distanceM ?? 0;
  const totalDistanceM = samples.at(-1)!.distanceM;

  return (
    <Card variant="floating" style={styles.bar}>
      <PlaybackBar
        isPlaying={replay.isPlaying}
        toggleLabel={t(`activities.replay.${replay.isPlaying ? "pause" : "play"}`)}
        onToggle={replay.togglePlayback}
        slider={{
          value: distanceM,
          max: totalDistanceM,
          onChange: replay.seekTo,
          accessibilityLabel: t("activities.replay.position"),
          valueText: format.distance(distanceM).text,
        }}
        timeText={dayjs(findSampleAt(samples, distanceM)!.timeMs).format("HH:mm")}
        testID="replay"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 0, paddingHorizontal: spacing.xs, borderRadius: radii.pill },
});
