import type { TextStyle } from "react-native";

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  smallTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  largeBody: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  subtitle: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12.5, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12.5, lineHeight: 17 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
  smallLabel: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
