import { useId, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../theme";
import { NIGHT_SHADE, SKY_COLORS } from "./illustrationColors";

interface PanoramaIllustrationProps {
  /** Terrain under a transparent sky. */
  source: number;
  aspectRatio: number;
  /** Where the parent is too short for this much sky, the foreground is cut off. */
  minSkyHeight: number;
  /** Positioned within the terrain image. */
  children?: ReactNode;
}

/** A rendering of the Finder's panorama that fills its parent. */
export function PanoramaIllustration({
  source,
  aspectRatio,
  minSkyHeight,
  children,
}: PanoramaIllustrationProps) {
  const { isDark } = useTheme();
  const gradientId = useId();
  const { zenith, horizon } = SKY_COLORS[isDark ? "dark" : "light"];

  return (
    <View style={[styles.fill, { backgroundColor: horizon }]}>
      <View style={[styles.sky, { minHeight: minSkyHeight }]}>
        <Svg style={styles.layer}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={zenith} />
              <Stop offset="1" stopColor={horizon} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.terrain, { aspectRatio }]}>
        <Image source={source} style={styles.layer} />
        {isDark && (
          <Image
            source={source}
            tintColor={NIGHT_SHADE.color}
            style={[styles.layer, styles.shade]}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sky: { flexGrow: 1 },
  // The gradient continues behind the summits.
  terrain: { width: "100%", marginTop: -44 },
  layer: { position: "absolute", width: "100%", height: "100%" },
  shade: { opacity: NIGHT_SHADE.opacity },
});
