import {
  buildOutlines,
  buildRidgePath,
  getReprojection,
  isRedrawDue,
  RIDGE_OVERSCAN_PX,
  type Lens,
  type Pose,
} from "@toposcope/shared/finder";
import type { Panorama, RidgePoint } from "@toposcope/shared/panorama";
import type { SunPath } from "@toposcope/shared/sun";
import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { useReducedValue } from "../../../hooks/finder/useReducedValue";
import type { SceneCamera } from "./sceneCamera";
import { overlayColors } from "./sceneColors";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RidgeOutlinesProps extends SceneCamera {
  panorama: Panorama;
  sunPath: SunPath | undefined;
  showsRidges: boolean;
}

/**
 * react-native-svg rasterizes on the CPU, which is too slow for every frame. The outlines are drawn
 * for one pose, larger than the screen, and moved by a view transform until a redraw is due.
 */
export function RidgeOutlines({ panorama, sunPath, showsRidges, pose, lens }: RidgeOutlinesProps) {
  const outlines = useMemo(() => buildOutlines(panorama), [panorama]);
  const canvasLens = useMemo(
    () => ({
      ...lens,
      width: lens.width + 2 * RIDGE_OVERSCAN_PX,
      height: lens.height + 2 * RIDGE_OVERSCAN_PX,
    }),
    [lens],
  );
  const updateDrawnPose = useCallback(
    (previous: { drawn: Pose; latest: Pose } | null, latest: Pose) => {
      "worklet";
      const isCurrent = previous && !isRedrawDue(previous.drawn, previous.latest, latest, lens);
      return { drawn: isCurrent ? previous.drawn : latest, latest };
    },
    [lens],
  );
  const poses = useReducedValue(pose, updateDrawnPose);
  const drawnPose = useDerivedValue(() => poses.get().drawn);

  const canvasStyle = useAnimatedStyle(() => {
    const { translateX, translateY, rotationDeg } = getReprojection(
      drawnPose.get(),
      pose.get(),
      lens,
    );
    return { transform: [{ translateX }, { translateY }, { rotate: `${rotationDeg}deg` }] };
  });

  const canvas = { drawnPose, lens: canvasLens, color: overlayColors.line };
  const sunCanvas = { ...canvas, color: overlayColors.sun };
  return (
    <Animated.View aria-hidden style={[styles.canvas, canvasStyle]} testID="finder-outlines">
      <Svg width={canvasLens.width} height={canvasLens.height}>
        <Outline {...canvas} sections={outlines.gapHatching} width={1} opacity={0.3} />
        {showsRidges && (
          <Outline {...canvas} sections={outlines.innerRidges} width={1} opacity={0.55} />
        )}
        {showsRidges && <Outline {...canvas} sections={outlines.skyline} width={1.5} opacity={1} />}
        {sunPath && (
          <>
            <Outline {...sunCanvas} sections={sunPath.hiddenSections} width={1.5} opacity={0.45} />
            <Outline {...sunCanvas} sections={sunPath.visibleSections} width={3} opacity={1} />
          </>
        )}
      </Svg>
    </Animated.View>
  );
}

interface OutlineProps {
  sections: RidgePoint[][];
  drawnPose: DerivedValue<Pose>;
  lens: Lens;
  color: string;
  width: number;
  opacity: number;
}

/** A light line on a dark casing, which shows against both rock and cloud. */
function Outline({ sections, drawnPose, lens, color, width, opacity }: OutlineProps) {
  const path = useDerivedValue(() => buildRidgePath(sections, drawnPose.get(), lens));
  const casingProps = useAnimatedProps(() => ({ d: path.get() }));
  const lineProps = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <G fill="none" strokeLinejoin="round">
      <AnimatedPath
        animatedProps={casingProps}
        stroke={overlayColors.casing}
        strokeWidth={width + 1.5}
        strokeOpacity={opacity * 0.3}
      />
      <AnimatedPath
        animatedProps={lineProps}
        stroke={color}
        strokeWidth={width}
        strokeOpacity={opacity}
      />
    </G>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", inset: -RIDGE_OVERSCAN_PX, pointerEvents: "none" },
});
