import { useMutation } from "@tanstack/react-query";
import type { Lens } from "@toposcope/shared/finder";
import type { Panorama } from "@toposcope/shared/panorama";
import { useEffect, type RefObject } from "react";

import { useServices } from "../../providers/ServicesContext";
import { useTerrainService } from "../../providers/TerrainProvider";
import { DEFAULT_FOCAL_LENGTH_35MM, type CameraFeedHandle } from "../../services/cameraFeed";
import { useFinderStore } from "../../stores/finderStore";
import { measureCalibration, type AlignmentOutcome } from "./measureCalibration";
import { useAutoAlignment } from "./useAutoAlignment";
import type { DevicePose } from "./useDevicePose";

const SUCCESS_TIMEOUT_MS = 3000;
const DECLINE_TIMEOUT_MS = 8000;

interface AlignmentOptions {
  cameraRef: RefObject<CameraFeedHandle | null>;
  devicePose: DevicePose;
  lens: Lens;
  /** Undefined while there is no terrain or no camera picture. */
  panorama: Panorama | undefined;
}

export interface AlignmentControl {
  isAligning: boolean;
  /** The latest attempt's outcome, for as long as its message shows. */
  outcome: AlignmentOutcome | "failed" | undefined;
  /** Undefined while alignment is not possible. */
  alignOverlay: (() => void) | undefined;
}

/** Calibrates the pose against the camera's skyline, on request and when first held steady. */
export function useAlignment({
  cameraRef,
  devicePose,
  lens,
  panorama,
}: AlignmentOptions): AlignmentControl {
  const { haptics } = useServices();
  const { alignSkyline } = useTerrainService();

  const { mutate, reset, data, isError, isPending } = useMutation({
    async mutationFn() {
      if (!cameraRef.current || !panorama)
        throw new Error("Alignment requires a camera and a panorama");
      const { calibration, updateCalibration } = useFinderStore.getState();
      const result = await measureCalibration({
        camera: cameraRef.current,
        viewpoint: panorama.viewpoint,
        calibration,
        getFocalLength35mm: () =>
          useFinderStore.getState().focalLength35mm ?? DEFAULT_FOCAL_LENGTH_35MM,
        getSensorPose: () => devicePose.sensorPose.get(),
        isSuperseded: () =>
          devicePose.isDragging.get() || useFinderStore.getState().calibration !== calibration,
        alignSkyline,
      });
      if (result?.outcome === "aligned") {
        updateCalibration(result.calibration);
        haptics.playEffect("success");
      }
      return result?.outcome;
    },
  });
  const outcome = isError ? "failed" : data;

  useAutoAlignment({
    pose: devicePose.pose,
    lens,
    panorama,
    isAligning: isPending,
    onAlign: mutate,
  });

  useEffect(() => {
    if (!outcome) return;
    const timerId = setTimeout(
      reset,
      outcome === "aligned" ? SUCCESS_TIMEOUT_MS : DECLINE_TIMEOUT_MS,
    );
    return () => clearTimeout(timerId);
  }, [outcome, reset]);

  return {
    isAligning: isPending,
    outcome: panorama && outcome,
    alignOverlay: panorama && (() => mutate()),
  };
}
