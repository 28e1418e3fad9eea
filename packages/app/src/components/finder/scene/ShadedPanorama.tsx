import { toRadians } from "@toposcope/shared/geo";
import type { Panorama } from "@toposcope/shared/panorama";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useCoarseAzimuth } from "../../../hooks/finder/useCoarseAzimuth";
import { useTheme } from "../../../theme";
import type { SceneCamera } from "./sceneCamera";
import { skyColors } from "./sceneColors";
import { DetailImages, TerrainImages } from "./TerrainImages";
import { VerticalGradient } from "./VerticalGradient";

const SKY_GRADIENT_HEIGHT_DEG = 38;
/** Seen from a high summit, the horizon lies below the horizontal. */
const SKY_GRADIENT_END_DEG = -4;
const MAX_MAGNIFICATION = 4;
/** The gradient is drawn at this height and stretched, so that zooming does not enlarge its bitmap. */
const SKY_BITMAP_HEIGHT = 400;

interface ShadedPanoramaProps extends SceneCamera {
  /** Without it only the sky is drawn. */
  panorama: Panorama | undefined;
  /** The factor by which `lens` is longer than the camera's. */
  zoom: number;
  onError: (error: Error) => void;
}

/** Shaded terrain under a sky, for an equirectangular lens and a pose without roll. */
export const ShadedPanorama = memo(function ShadedPanorama({
  panorama,
  pose,
  lens,
  zoom,
  onError,
}: ShadedPanoramaProps) {
  const colors = skyColors[useTheme().isDark ? "dark" : "light"];
  const azimuthDeg = useCoarseAzimuth(pose);
  const magnification = Math.min(MAX_MAGNIFICATION, 2 ** Math.round(Math.log2(zoom)));
  const gradientHeight = Math.round(lens.focalPx * toRadians(SKY_GRADIENT_HEIGHT_DEG));

  const skyStyle = useAnimatedStyle(() => {
    const endY =
      lens.height / 2 + lens.focalPx * toRadians(pose.get().pitchDeg - SKY_GRADIENT_END_DEG);
    return { transform: [{ translateY: Math.round(endY) - gradientHeight }] };
  });

  return (
    <View
      aria-hidden
      style={[styles.layer, { backgroundColor: colors.zenith }]}
      testID="finder-panorama"
    >
      <Animated.View style={skyStyle}>
        <View
          style={[
            styles.gradient,
            {
              height: gradientHeight,
              transform: [{ scaleY: (gradientHeight + 1) / SKY_BITMAP_HEIGHT }],
            },
          ]}
        >
          <View style={styles.bitmap}>
            <VerticalGradient
              height={SKY_BITMAP_HEIGHT}
              stops={[
                { offset: 0, color: colors.zenith },
                { offset: 0.5, color: colors.middle },
                { offset: 0.9, color: colors.horizon },
                { offset: 1, color: colors.ground },
              ]}
            />
          </View>
        </View>
        <View style={{ height: lens.height, backgroundColor: colors.ground }} />
      </Animated.View>
      {panorama && azimuthDeg !== null && (
        <TerrainImages
          panorama={panorama}
          azimuthDeg={azimuthDeg}
          pose={pose}
          lens={lens}
          onError={onError}
        />
      )}
      {panorama && magnification > 1 && (
        <DetailImages
          panorama={panorama}
          magnification={magnification}
          pose={pose}
          lens={lens}
          onError={onError}
        />
      )}
      <View style={[styles.layer, { backgroundColor: colors.tint }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  gradient: { transformOrigin: "top" },
  bitmap: { height: SKY_BITMAP_HEIGHT },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
