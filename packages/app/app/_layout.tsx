import { Stack } from "expo-router";

import { AccountMonitor } from "../src/components/account/AccountMonitor";
import { ChallengeMonitor } from "../src/components/challenges/ChallengeMonitor";
import { ExportMonitor } from "../src/components/flyover/ExportMonitor";
import { OnboardingScreen } from "../src/components/onboarding/OnboardingScreen";
import { RegionMonitor } from "../src/components/regions/RegionMonitor";
import { RecoveryDialog } from "../src/components/tracking/RecoveryDialog";
import { LayoutProviders } from "../src/providers/LayoutProviders";
import { useOnboardingStore } from "../src/stores/onboardingStore";

export { ErrorBoundary } from "../src/components/shell/ErrorBoundary";

/** Puts the tabs beneath a screen that a link opens, so that it has somewhere to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const isOnboarded = useOnboardingStore((state) => state.isComplete);

  return (
    <LayoutProviders>
      {isOnboarded ? <Stack screenOptions={{ headerShown: false }} /> : <OnboardingScreen />}
      <AccountMonitor />
      <ChallengeMonitor />
      <ExportMonitor />
      <RegionMonitor />
      <RecoveryDialog />
    </LayoutProviders>
  );
}
