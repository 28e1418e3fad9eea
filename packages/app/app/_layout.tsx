import { Stack } from "expo-router";

import { AccountMonitor } from "../src/components/account/AccountMonitor";
import { RecoveryDialog } from "../src/components/tracking/RecoveryDialog";
import { LayoutProviders } from "../src/providers/LayoutProviders";

export { ErrorBoundary } from "../src/components/shell/ErrorBoundary";

/** Puts the tabs beneath a screen that a link opens, so that it has somewhere to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <LayoutProviders>
      <Stack screenOptions={{ headerShown: false }} />
      <AccountMonitor />
      <RecoveryDialog />
    </LayoutProviders>
  );
}
