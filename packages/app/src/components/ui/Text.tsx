import { use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, useTheme, type ColorName, type TextVariant } from "../../theme";
import { MaxFontScaleContext } from "./FontScaleLimit";

/** System text scaling adds at most this many points: a caption doubles, a title grows less. */
const MAX_FONT_SIZE_INCREASE = 12;
const MAX_SCALED_FONT_SIZE = 40;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  largeBody: "textSecondary",
  body: "textSecondary",
  subtitle: "caption",
  caption: "caption",
  overline: "caption",
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function Text({ variant = "body", color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const maxFontSize = Math.min(
    variantStyle.fontSize + MAX_FONT_SIZE_INCREASE,
    MAX_SCALED_FONT_SIZE,
  );
  const maxFontScale = Math.min(maxFontSize / variantStyle.fontSize, use(MaxFontScaleContext));
  const colorName = color ?? DEFAULT_COLORS[variant] ?? "text";

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
