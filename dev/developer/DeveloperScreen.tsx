import { Button, Screen } from "@toposcope/app/src/components/ui";
import { useOnboardingStore } from "@toposcope/app/src/stores/onboardingStore";
import { reloadAppAsync } from "expo";
import { router } from "expo-router";
import { Platform } from "react-native";

import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { DeviceControls } from "./DeviceControls";
import { PermissionControls } from "./PermissionControls";
import { PositionControls } from "./PositionControls";
import { StoreControls } from "./StoreControls";
import { TestLoginControls } from "./TestLoginControls";

const isBrowser = Platform.OS === "web";

export function DeveloperScreen() {
  const simulatesDevice = useSimulatorStore((state) => isBrowser || state.simulatesDevice);

  function toggleSimulation() {
    updateSimulator({ simulatesDevice: !simulatesDevice, isOnline: true });
    void reloadAppAsync();
  }

  return (
    <Screen title="Developer" onBack={() => router.back()} testID="developer-screen">
      <StoreControls />
      <TestLoginControls />
      {!isBrowser && (
        <Button
          variant="secondary"
          label={simulatesDevice ? "Use the phone's own sensors" : "Simulate sensors and network"}
          onPress={toggleSimulation}
        />
      )}
      {simulatesDevice && (
        <>
          <PositionControls />
          <PermissionControls />
          <DeviceControls />
        </>
      )}
      <Button
        variant="secondary"
        label="Show onboarding again"
        onPress={() => useOnboardingStore.setState({ isComplete: false })}
      />
    </Screen>
  );
}
