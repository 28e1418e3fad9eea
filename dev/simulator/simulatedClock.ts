import type { Clock } from "@toposcope/app/src/services/clock";

import { useSimulatorStore } from "./simulatorStore";

export const simulatedClock: Clock = {
  now: () => new Date(Date.now() + useSimulatorStore.getState().clockOffsetMs),
};
