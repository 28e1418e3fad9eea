import type { ControlInsets } from "@toposcope/shared/finder";
import type { SunPosition } from "@toposcope/shared/sun";
import { StyleSheet, View } from "react-native";

import type { SunDay } from "../../../hooks/finder/useSunPath";
import { radii } from "../../../theme";
import { Text } from "../../ui";
import { DirectionAnchor } from "./DirectionAnchor";
import type { SceneCamera } from "./sceneCamera";
import { overlayColors } from "./sceneColors";

/** The sun moves about one time label's width in this time. */
const MIN_MARKER_INTERVAL_MS = 20 * 60_000;

interface SunMarkersProps extends SceneCamera {
  sunDay: SunDay;
  insets: ControlInsets;
}

/** Returns the positions whose labels do not overlap, most important first. */
function selectPositions({ path, currentPosition }: SunDay): SunPosition[] {
  const visibleSun = currentPosition?.isVisible ? currentPosition : null;
  const positions: SunPosition[] = [];
  for (const position of [
    path.sunrise,
    path.sunset,
    visibleSun,
    ...path.crossings,
    ...path.hours,
  ]) {
    if (!position) continue;
    const isOverlapping = positions.some(
      ({ timeMs }) => Math.abs(timeMs - position.timeMs) < MIN_MARKER_INTERVAL_MS,
    );
    if (!isOverlapping) positions.push(position);
  }
  return positions;
}

/** Marks the hours on the sun's path, the sun itself, and where it crosses the ridge line. */
export function SunMarkers({ sunDay, ...anchorProps }: SunMarkersProps) {
  return selectPositions(sunDay).map((position, index) => {
    const isHour =
      sunDay.path.hours.includes(position) && !sunDay.path.crossings.includes(position);
    return (
      <DirectionAnchor key={index} direction={position} isAboveLabels={!isHour} {...anchorProps}>
        <View style={[styles.dot, position === sunDay.currentPosition && styles.sun]} />
        <View style={[styles.label, isHour && styles.hourLabel]}>
          <Text
            variant="smallLabel"
            maxFontSizeMultiplier={1.3}
            style={isHour ? styles.hourText : styles.text}
          >
            {sunDay.formatTime(position)}
          </Text>
        </View>
      </DirectionAnchor>
    );
  });
}

const styles = StyleSheet.create({
  dot: {
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: overlayColors.line,
    backgroundColor: overlayColors.sun,
  },
  sun: { width: 22, height: 22, boxShadow: `0 0 14px 4px ${overlayColors.sun}` },
  label: {
    position: "absolute",
    top: "66%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.sun,
  },
  hourLabel: { backgroundColor: overlayColors.leader },
  text: { color: overlayColors.casing },
  hourText: { color: overlayColors.line },
});
