import {
  applyCalibration,
  getCalibration,
  getHorizontalFovDeg,
  getPoseChangeDeg,
  type Pose,
} from "@toposcope/shared/finder";
import type { LatLon } from "@toposcope/shared/geo";
import { ALIGNMENT_FRAME_SIDE_PX, type DeclineReason } from "@toposcope/shared/skyline";
import type { TerrainService } from "@toposcope/shared/terrainService";

import type { CameraFeedHandle } from "../../services/cameraFeed";

/** The moment of exposure is unknown, so the pose must hold throughout the capture. */
const MAX_CAPTURE_MOVEMENT_DEG = 2;
/** A larger calibration, if it is out of date, can put the true pose outside the search range. */
const MAX_NEGLIGIBLE_CALIBRATION_DEG = 1;

export type AlignmentOutcome = "aligned" | "moved" | DeclineReason;

export interface CalibrationSources extends Pick<TerrainService, "alignSkyline"> {
  camera: CameraFeedHandle;
  viewpoint: LatLon;
  calibration: Pose;
  getFocalLength35mm: () => number;
  getSensorPose: () => Pose;
  /** Whether the user has begun a manual calibration since the measurement started. */
  isSuperseded: () => boolean;
}

type CalibrationResult =
  { outcome: "aligned"; calibration: Pose } | { outcome: Exclude<AlignmentOutcome, "aligned"> };

/**
 * Aligns one camera frame, starting from the calibrated pose and then from the sensor's own.
 * Resolves to null when a manual calibration supersedes the result.
 */
export async function measureCalibration(
  sources: CalibrationSources,
): Promise<CalibrationResult | null> {
  const { camera, viewpoint, alignSkyline, getSensorPose } = sources;
  const sensorPose = getSensorPose();
  const frame = await camera.captureFrame({
    heightPx: ALIGNMENT_FRAME_SIDE_PX,
    rollDeg: sensorPose.rollDeg,
  });
  if (getPoseChangeDeg(sensorPose, getSensorPose()) > MAX_CAPTURE_MOVEMENT_DEG)
    return { outcome: "moved" };

  const horizontalFovDeg = getHorizontalFovDeg(frame, sources.getFocalLength35mm());
  const request = { viewpoint, imageBase64: frame.jpegBase64, horizontalFovDeg };
  const calibratedPose = applyCalibration(sensorPose, sources.calibration);
  let alignment = await alignSkyline({ ...request, sensorPose: calibratedPose });
  if (
    !alignment.isAligned &&
    getPoseChangeDeg(sensorPose, calibratedPose) > MAX_NEGLIGIBLE_CALIBRATION_DEG
  ) {
    alignment = await alignSkyline({ ...request, sensorPose });
  }
  if (sources.isSuperseded()) return null;
  if (!alignment.isAligned) return { outcome: alignment.reason };
  return { outcome: "aligned", calibration: getCalibration(sensorPose, alignment.pose) };
}
