import type { PermissionService } from "@toposcope/app/src/services/permissionService";
import { shallow } from "zustand/shallow";

import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";

export const simulatedPermissions: PermissionService = {
  getState: (kind) => Promise.resolve(useSimulatorStore.getState().permissions[kind]),

  request(kind) {
    const { permissions, permissionAnswers } = useSimulatorStore.getState();
    const showsPrompt = permissions[kind] === "undetermined" || permissions[kind] === "denied";
    if (showsPrompt) updateSimulator({ permissions: { [kind]: permissionAnswers[kind] } });
    return simulatedPermissions.getState(kind);
  },

  /** Simulates a user who grants every blocked permission in the system settings and returns. */
  openSettings() {
    for (const [kind, state] of Object.entries(useSimulatorStore.getState().permissions)) {
      if (state === "blocked") updateSimulator({ permissions: { [kind]: "granted" } });
    }
    return Promise.resolve();
  },

  subscribe: (listener) =>
    useSimulatorStore.subscribe((state) => state.permissions, listener, { equalityFn: shallow }),
};
