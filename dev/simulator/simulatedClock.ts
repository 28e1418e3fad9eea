import type { Clock } from "@toposcope/app/src/services/clock";

import { useSimulatorStore } from "./simulatorStore";

export const simulatedClock: Clock = {
  now() {
    const { fixedTimeMs, clockOffsetMs } = useSimulatorStore.getState();
    return new Date(fixedTimeMs ?? Date.now() + clockOffsetMs);
  },
};
