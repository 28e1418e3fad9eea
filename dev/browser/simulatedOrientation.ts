import type { OrientationService } from "@toposcope/app/src/services/orientationService";
import type { Pose } from "@toposcope/shared/finder";
import { normalizeAzimuth } from "@toposcope/shared/geo";
import { shallow } from "zustand/shallow";

import type { SimulatorState } from "../simulator/simulatorState";
import { useSimulatorStore } from "../simulator/simulatorStore";

/** Returns the direction in which the simulated phone really points. */
export function getTruePose({ pose, firstView }: SimulatorState): Pose {
  const azimuthDeg = pose.azimuthDeg ?? firstView?.bearingDeg ?? 0;
  return { azimuthDeg, pitchDeg: pose.pitchDeg, rollDeg: pose.rollDeg };
}

function getSensedPose(state: SimulatorState): Pose {
  const truePose = getTruePose(state);
  return {
    ...truePose,
    azimuthDeg: normalizeAzimuth(truePose.azimuthDeg + state.pose.compassErrorDeg),
    pitchDeg: truePose.pitchDeg + state.pose.pitchErrorDeg,
  };
}

export const simulatedOrientation: OrientationService = {
  isAvailable: () => Promise.resolve(useSimulatorStore.getState().pose.hasCompass),
  watchPose: (_position, onPose) =>
    useSimulatorStore.subscribe(getSensedPose, (pose) => onPose(pose), {
      equalityFn: shallow,
      fireImmediately: true,
    }),
  watchCompassAccuracy: (onAccuracy) =>
    useSimulatorStore.subscribe(
      (state) => state.pose.compassAccuracy,
      (accuracy) => onAccuracy(accuracy),
      { fireImmediately: true },
    ),
};
