import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, useTheme, type ColorName, type TextVariant } from "../../theme";

/** System text scaling doubles small text, and stops enlarging a title at this size. */
const MAX_SCALED_FONT_SIZE = 40;
const MAX_FONT_SCALE = 2;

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
  const colorName = color ?? DEFAULT_COLORS[variant] ?? "text";

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
