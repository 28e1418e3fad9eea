import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";

import { useSettingsStore } from "../stores/settingsStore";
import { darkTheme, lightTheme, ThemeContext } from "../theme";

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const preference = useSettingsStore((state) => state.themePreference);
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? darkTheme : lightTheme;

  // The root view shows during screen transitions and behind the keyboard.
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
