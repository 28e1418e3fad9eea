import type { FlyoverPath } from "@toposcope/shared/api";
import { getKeyframeAt, getLinePointAt } from "@toposcope/shared/flyover";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { usePlaybackTimeS, type Playback } from "../../hooks/flyover/usePlayback";
import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, sizes, spacing } from "../../theme";
import { PlaybackBar } from "../playback/PlaybackBar";
import { Stat, StatRow, Text, Touchable } from "../ui";

/** The statistics at the marker, and the scrubber. Only this component renders during playback. */
export function PlaybackControls({ path, playback }: { path: FlyoverPath; playback: Playback }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const statSize = useWindowDimensions().fontScale > 1 ? "small" : "medium";
  const timeS = usePlaybackTimeS(playback);
  const marker = getLinePointAt(path.line, getKeyframeAt(path, timeS).progress);
  const distance = format.preciseDistance(marker.distanceM);

  return (
    <>
      <StatRow style={styles.stats}>
        <Stat
          size={statSize}
          {...distance}
          label={t("flyover.distance")}
          testID="flyover-distance"
        />
        <Stat
          size={statSize}
          {...format.elevation(marker.elevationM)}
          label={t("flyover.elevation")}
        />
        <Stat size={statSize} {...format.elevation(marker.ascentM)} label={t("flyover.ascent")} />
      </StatRow>
      <View style={styles.bar}>
        <PlaybackBar
          isPlaying={playback.isPlaying}
          toggleLabel={t(playback.isPlaying ? "flyover.pause" : "flyover.play")}
          onToggle={playback.togglePlayback}
          slider={{
            value: timeS,
            max: path.durationS,
            onChange: playback.seekTo,
            accessibilityLabel: t("flyover.position"),
            valueText: distance.text,
          }}
          timeText={`0:${String(Math.floor(timeS)).padStart(2, "0")}`}
          testID="flyover"
        >
          <Touchable
            accessibilityLabel={t("flyover.speedLabel", { speed: playback.speed })}
            onPress={playback.selectNextSpeed}
            style={styles.speedButton}
            testID="flyover-speed"
          >
            <View style={styles.speed}>
              <Text variant="control" align="center">
                {t("flyover.speed", { speed: playback.speed })}
              </Text>
            </View>
          </Touchable>
        </PlaybackBar>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A figure that wrapped as it grew would resize the map in mid-flight.
  stats: { flexWrap: "nowrap" },
  // Aligns the play symbol, rather than its touch target, with the statistics.
  bar: { marginLeft: -spacing.md },
  speedButton: { width: sizes.button, height: sizes.touchTarget, justifyContent: "center" },
  speed: { paddingVertical: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.card },
}));
