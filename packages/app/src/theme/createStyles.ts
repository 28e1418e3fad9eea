import { StyleSheet } from "react-native";

import { darkTheme, lightTheme, useTheme, type Theme } from "./theme";

/**
 * Builds a style sheet for each theme and returns a hook that selects the current one.
 *
 * @example const useStyles = createStyles(({ colors }) => ({ card: { backgroundColor: colors.card } }));
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
