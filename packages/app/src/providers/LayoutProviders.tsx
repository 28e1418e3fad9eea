import { ThemeProvider as NavigationThemeProvider } from "expo-router";
import { useMemo, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import { SnackbarHost } from "../components/shell/SnackbarHost";
import { useTheme } from "../theme";
import { createNavigationTheme, createPaperTheme } from "../theme/libraryThemes";
import { useServices } from "./ServicesContext";

/**
 * The providers inside the router. Sheets and dialogs render here, above every screen, so their
 * content sees only the contexts that wrap this component.
 */
export function LayoutProviders({ children }: PropsWithChildren) {
  const { SafeAreaProvider } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <NavigationThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>
            {children}
            <SnackbarHost />
          </PaperProvider>
        </NavigationThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
