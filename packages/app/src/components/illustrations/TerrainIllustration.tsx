import { useId, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../theme";

/** Covers the daylight rendering in the dark theme. */
const NIGHT_SHADE = { color: "#071a45", opacity: 0.36 };

const SKY_COLORS = {
  light: { zenith: "#5b97e0", horizon: "#cfe2f7" },
  dark: { zenith: "#0c1a45", horizon: "#5d6092" },
};

interface TerrainIllustrationProps {
  /** Terrain under a transparent sky. */
  source: number;
  aspectRatio: number;
  /** Where the parent is too short for this much sky, the foreground is cut off. */
  minSkyHeight: number;
  /** Positioned within the terrain image. */
  children?: ReactNode;
}

/** Rendered terrain under the theme's sky. It fills its parent. */
export function TerrainIllustration({
  source,
  aspectRatio,
  minSkyHeight,
  children,
}: TerrainIllustrationProps) {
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
