import { formatCompassPoint } from "@toposcope/shared/units";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue } from "react-native-reanimated";

import { createStyles, fonts, radii, shadows } from "../../../theme";
import type { SceneCamera } from "./sceneCamera";

export const HEADING_PILL_SIZE = { width: 92, height: 28 };

const POINTER_SIZE = 8;
const HEADING_TEXTS = Array.from(
  { length: 360 },
  (_, azimuthDeg) => `${azimuthDeg}° ${formatCompassPoint(azimuthDeg)}`,
);

// The content of a TextInput is a native prop, so it can change without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export function HeadingPill({ pose }: Pick<SceneCamera, "pose">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useDerivedValue(() => HEADING_TEXTS[Math.round(pose.get().azimuthDeg) % 360]);
  const textProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  return (
    <View style={styles.pill}>
      <View style={styles.pointer} />
      <AnimatedTextInput
        readOnly
        allowFontScaling={false}
        animatedProps={textProps}
        aria-label={t("finder.heading")}
        style={styles.text}
        testID="finder-heading"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    ...HEADING_PILL_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.low,
  },
  pointer: {
    position: "absolute",
    alignSelf: "center",
    bottom: 1 - POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    backgroundColor: colors.surface,
    transform: [{ rotate: "45deg" }],
  },
  text: {
    ...HEADING_PILL_SIZE,
    position: "absolute",
    padding: 0,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 13,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
}));
