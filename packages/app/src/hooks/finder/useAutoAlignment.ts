import { getPoseChangeDeg, projectToScreen, type Lens, type Pose } from "@toposcope/shared/finder";
import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { sampleHorizon, type Panorama } from "@toposcope/shared/panorama";
import { useEffect, useRef } from "react";
import type { DerivedValue } from "react-native-reanimated";

import { useFinderStore } from "../../stores/finderStore";

const STEADY_INTERVAL_MS = 700;
const MAX_STEADY_MOVEMENT_DEG = 1;
/** A compass's error depends on its surroundings. */
const REALIGNMENT_DISTANCE_M = 500;

interface AutoAlignmentOptions {
  pose: DerivedValue<Pose>;
  lens: Lens;
  /** Undefined suspends the alignment. */
  panorama: Panorama | undefined;
  isAligning: boolean;
  onAlign: () => void;
}

function isSkylineInView({ horizonAltitudesDeg }: Panorama, pose: Pose, lens: Lens): boolean {
  const altitudeDeg = sampleHorizon(horizonAltitudesDeg, pose.azimuthDeg);
  const point = projectToScreen({ azimuthDeg: pose.azimuthDeg, altitudeDeg }, pose, lens);
  return (
    point !== null && point.x > 0 && point.x < lens.width && point.y > 0 && point.y < lens.height
  );
}

/**
 * Calls `onAlign` once the phone is held steady on the skyline, unless an alignment or a manual
 * calibration has already taken place nearby.
 */
export function useAutoAlignment({
  pose,
  lens,
  panorama,
  isAligning,
  onAlign,
}: AutoAlignmentOptions): void {
  const calibratedViewpointRef = useRef<LatLon | null>(null);

  useEffect(() => {
    if (!panorama) return;
    if (isAligning) calibratedViewpointRef.current = panorama.viewpoint;
    return useFinderStore.subscribe((state, previous) => {
      if (state.calibration !== previous.calibration)
        calibratedViewpointRef.current = panorama.viewpoint;
    });
  }, [isAligning, panorama]);

  useEffect(() => {
    if (!panorama) return;
    let previousPose = pose.get();
    const timerId = setInterval(() => {
      const calibratedViewpoint = calibratedViewpointRef.current;
      if (
        calibratedViewpoint &&
        getDistanceM(calibratedViewpoint, panorama.viewpoint) < REALIGNMENT_DISTANCE_M
      )
        return;

      const currentPose = pose.get();
      const isSteady = getPoseChangeDeg(previousPose, currentPose) < MAX_STEADY_MOVEMENT_DEG;
      previousPose = currentPose;
      if (!isSteady || !isSkylineInView(panorama, currentPose, lens)) return;
      calibratedViewpointRef.current = panorama.viewpoint;
      onAlign();
    }, STEADY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [lens, onAlign, panorama, pose]);
}
