import { projectToScreen, type ControlInsets, type Direction } from "@toposcope/shared/finder";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import type { SceneCamera } from "./sceneCamera";

const ANCHOR_SIZE = 80;
const TOP_CLEARANCE = 12;

interface DirectionAnchorProps extends SceneCamera {
  direction: Direction;
  insets: ControlInsets;
  isAboveLabels?: boolean;
  children: ReactNode;
}

/** Centres `children` on a direction, level with the horizon. They hide beneath the header. */
export function DirectionAnchor({
  direction,
  pose,
  lens,
  insets,
  isAboveLabels,
  children,
}: DirectionAnchorProps) {
  const { azimuthDeg, altitudeDeg } = direction;
  // Stays null off the screen, so that the style is not evaluated.
  const frame = useDerivedValue(() => {
    const point = projectToScreen({ azimuthDeg, altitudeDeg }, pose.get(), lens);
    if (!point || point.y < insets.top + TOP_CLEARANCE || point.y > lens.height) return null;
    return point.x < 0 || point.x > lens.width ? null : { ...point, rollDeg: pose.get().rollDeg };
  });
  const style = useAnimatedStyle(() => {
    const { x = 0, y = 0, rollDeg = 0 } = frame.get() ?? {};
    return {
      opacity: frame.get() ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${-rollDeg}deg` }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.anchor, isAboveLabels && styles.aboveLabels, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  aboveLabels: { zIndex: 1 },
});
