import { getPxPerDeg } from "@toposcope/shared/finder";
import { normalizeSignedAngle } from "@toposcope/shared/geo";
import { formatCompassPoint } from "@toposcope/shared/units";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { MOUNT_MARGIN_DEG, useCoarseAzimuth } from "../../../hooks/finder/useCoarseAzimuth";
import { Text } from "../../ui";
import { HEADING_PILL_SIZE, HeadingPill } from "./HeadingPill";
import type { SceneCamera } from "./sceneCamera";
import { overlayColors } from "./sceneColors";

const SEGMENT_WIDTH_DEG = 10;
const SEGMENT_AZIMUTHS_DEG = Array.from(
  { length: 360 / SEGMENT_WIDTH_DEG },
  (_, index) => index * SEGMENT_WIDTH_DEG,
);
/** One tick a degree, from 4° before a segment's azimuth to 5° after it. */
const TICK_HEIGHTS = [5, 5, 5, 5, 12, 5, 5, 5, 5, 9];
const TICK_ROW_HEIGHT = 12;
const TICK_ROW_TOP = HEADING_PILL_SIZE.height + 4;
/** A number fades out over this distance as it approaches the heading pill or the screen's edge. */
const FADE_DISTANCE = 10;
const NUMBER_HALF_WIDTH = 12;

export const CompassTape = memo(function CompassTape({ pose, lens }: SceneCamera) {
  const centerDeg = useCoarseAzimuth(pose);
  const mountRangeDeg = lens.width / 2 / getPxPerDeg(lens) + MOUNT_MARGIN_DEG;
  const azimuthsDeg = SEGMENT_AZIMUTHS_DEG.filter(
    (azimuthDeg) =>
      centerDeg !== null && Math.abs(normalizeSignedAngle(azimuthDeg - centerDeg)) < mountRangeDeg,
  );

  return (
    <View style={styles.tape}>
      {azimuthsDeg.map((azimuthDeg) => (
        <TapeSegment key={azimuthDeg} azimuthDeg={azimuthDeg} pose={pose} lens={lens} />
      ))}
      <HeadingPill pose={pose} />
    </View>
  );
});

const TapeSegment = memo(function TapeSegment({
  azimuthDeg,
  pose,
  lens,
}: SceneCamera & { azimuthDeg: number }) {
  const pxPerDeg = getPxPerDeg(lens);
  // One degree of padding on each side keeps the last tick inside the drawing.
  const width = (SEGMENT_WIDTH_DEG + 2) * pxPerDeg;
  const tickPath = TICK_HEIGHTS.map(
    (height, index) => `M${(index + 2) * pxPerDeg} 0v${height}`,
  ).join("");

  const offset = useDerivedValue(
    () => normalizeSignedAngle(azimuthDeg - pose.get().azimuthDeg) * pxPerDeg,
  );
  const segmentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const numberStyle = useAnimatedStyle(() => {
    const distance = Math.abs(offset.get());
    const clearance = Math.min(distance - HEADING_PILL_SIZE.width / 2, lens.width / 2 - distance);
    return { opacity: clamp((clearance - NUMBER_HALF_WIDTH) / FADE_DISTANCE, 0, 1) };
  });

  return (
    <Animated.View aria-hidden style={[styles.segment, segmentStyle]}>
      <Animated.View style={[styles.number, numberStyle]}>
        <Text variant="control" allowFontScaling={false} style={styles.numberText}>
          {azimuthDeg % 90 === 0 ? formatCompassPoint(azimuthDeg) : azimuthDeg}
        </Text>
      </Animated.View>
      <Svg width={width} height={TICK_ROW_HEIGHT}>
        <Path d={tickPath} stroke={overlayColors.line} strokeOpacity={0.9} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tape: { height: TICK_ROW_TOP + TICK_ROW_HEIGHT, alignItems: "center", pointerEvents: "none" },
  segment: { position: "absolute", top: 0, alignItems: "center" },
  number: { height: TICK_ROW_TOP, justifyContent: "center" },
  numberText: { color: overlayColors.line },
});
