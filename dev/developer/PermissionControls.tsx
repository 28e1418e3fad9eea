import { SettingsCard } from "@toposcope/app/src/components/settings/SettingsCard";

import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { ChoiceRow } from "./ChoiceRow";

const PERMISSIONS = [
  { kind: "camera", title: "Camera" },
  { kind: "location", title: "Location" },
  { kind: "backgroundLocation", title: "Background location" },
  { kind: "notifications", title: "Notifications" },
] as const;

export function PermissionControls() {
  const permissions = useSimulatorStore((state) => state.permissions);

  return (
    <SettingsCard title="Permissions">
      {PERMISSIONS.map(({ kind, title }) => (
        <ChoiceRow
          key={kind}
          title={title}
          options={{
            Unasked: "undetermined",
            Granted: "granted",
            Denied: "denied",
            Blocked: "blocked",
          }}
          value={permissions[kind]}
          onChange={(state) => updateSimulator({ permissions: { [kind]: state } })}
        />
      ))}
    </SettingsCard>
  );
}
