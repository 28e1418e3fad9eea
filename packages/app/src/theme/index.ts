export { type ColorName, type Colors } from "./colors";
export { createStyles } from "./createStyles";
export { darkTheme, lightTheme, ThemeContext, useTheme, type Theme } from "./theme";
export * from "./tokens";
export * from "./typography";
