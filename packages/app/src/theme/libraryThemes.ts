import { DefaultTheme, type Theme as NavigationTheme } from "expo-router";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "./theme";
import { fonts } from "./typography";

/** Maps every Material colour role to a token, so that none of Paper's defaults shows. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;

  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.successTint,
      onPrimaryContainer: colors.success,
      secondary: colors.textSecondary,
      onSecondary: colors.background,
      secondaryContainer: colors.card,
      onSecondaryContainer: colors.text,
      tertiary: colors.info,
      onTertiary: colors.background,
      tertiaryContainer: colors.infoTint,
      onTertiaryContainer: colors.info,
      error: colors.danger,
      onError: colors.background,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.card,
      onSurfaceVariant: colors.caption,
      surfaceDisabled: colors.card,
      onSurfaceDisabled: colors.caption,
      outline: colors.caption,
      outlineVariant: colors.border,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.primaryOnInverse,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
