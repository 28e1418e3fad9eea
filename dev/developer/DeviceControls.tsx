import { SettingsCard } from "@toposcope/app/src/components/settings/SettingsCard";

import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { ChoiceRow } from "./ChoiceRow";

export function DeviceControls() {
  const { isOnline, freeStorageBytes } = useSimulatorStore();

  return (
    <SettingsCard title="Device">
      <ChoiceRow
        title="Connectivity"
        options={{ Online: true, Offline: false }}
        value={isOnline}
        onChange={(value) => updateSimulator({ isOnline: value })}
      />
      <ChoiceRow
        title="Free storage"
        options={{ "41 GB": 41e9, "100 MB": 100e6, "1 MB": 1e6, None: 0 }}
        value={freeStorageBytes}
        onChange={(byteCount) => updateSimulator({ freeStorageBytes: byteCount })}
      />
    </SettingsCard>
  );
}
