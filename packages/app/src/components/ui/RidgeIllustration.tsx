import { useId } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../theme";

/** From far to near, each with its colour by day and by night. */
const LAYERS = [
  {
    light: "#c3d6ec",
    dark: "#22345a",
    path: "M0 96l16-9 12 5 22-22 9 8 8-3 19 19 60 4 62-12 14-13 10 7 19-18 15 16 9-3 18 15 13-7 14 8v89H0z",
  },
  {
    light: "#9db6d3",
    dark: "#33497a",
    path: "M0 124l30-14 14 4 34-33 11 6 22-27 8 2 19-27 17 23 8 1 21 29 16-11 26 27 17-5 34 21 20-6 23 9v57H0z",
  },
  {
    light: "#7f9cc0",
    dark: "#283b66",
    path: "M138 35l-19 27-8-2-22 27-11-6-34 33 26-6 10-11 6 14-14 39h70l-14-36 10-22-7-20z",
  },
  {
    light: "#ffffff",
    dark: "#cbd8ee",
    path: "M138 35l17 23 8 1 12.4 17-13.4-5-4 11-10-13-6 9-9-8z",
  },
  { light: "#dbe7f5", dark: "#93a8cf", path: "M138 35l-5 35-10 12-4-10-18 1 10-13 8 2z" },
  {
    light: "#6aa58a",
    dark: "#1c4a4d",
    path: "M0 121l24 5 20-5 44 19 30-4 34 9 44-16 18 2 38-19 22 6 20-9 26 7v64H0z",
  },
  {
    light: "#37875a",
    dark: "#143c36",
    path: "M0 136l30 6 24-3 52 18 50 6 56-12 30 2 42-14 36 4v37H0z",
  },
  { light: "#17603a", dark: "#0d2a24", path: "M0 163l38-6 52 11 66 8 70-6 48-9 46 3v16H0z" },
];

const SKY_COLORS = {
  light: { zenith: "#9cc7f2", horizon: "#eef5fc", sun: "#fff7d6" },
  dark: { zenith: "#111c36", horizon: "#2c4272", sun: "#e2e8f0" },
};

/** Layered ridges that cover the view. The caller sets the size. */
export function RidgeIllustration({ style }: { style?: StyleProp<ViewStyle> }) {
  const scheme = useTheme().isDark ? "dark" : "light";
  const gradientId = useId();
  const { zenith, horizon, sun } = SKY_COLORS[scheme];

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={zenith} />
            <Stop offset="0.55" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={320} height={180} fill={`url(#${gradientId})`} />
        <Circle cx={236} cy={40} r={21} fill={sun} opacity={0.2} />
        <Circle cx={236} cy={40} r={13} fill={sun} />
        {LAYERS.map((layer) => (
          <Path key={layer.path} d={layer.path} fill={layer[scheme]} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
