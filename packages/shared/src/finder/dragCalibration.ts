import { toRadians } from "../geo";
import { clamp } from "../math";
import { getPxPerDeg, type Lens, type Point } from "./camera";
import type { Pose } from "./pose";

const MAX_AZIMUTH_CALIBRATION_DEG = 180;
const MAX_PITCH_CALIBRATION_DEG = 45;

/** Returns the calibration that moves the overlay by `drag`, in screen coordinates. */
export function dragCalibration(calibration: Pose, drag: Point, rollDeg: number, lens: Lens): Pose {
  "worklet";
  const rollRad = toRadians(rollDeg);
  const rightDeg = (drag.x * Math.cos(rollRad) - drag.y * Math.sin(rollRad)) / getPxPerDeg(lens);
  const downDeg = (drag.x * Math.sin(rollRad) + drag.y * Math.cos(rollRad)) / getPxPerDeg(lens);
  return {
    azimuthDeg: clamp(
      calibration.azimuthDeg - rightDeg,
      -MAX_AZIMUTH_CALIBRATION_DEG,
      MAX_AZIMUTH_CALIBRATION_DEG,
    ),
    pitchDeg: clamp(
      calibration.pitchDeg + downDeg,
      -MAX_PITCH_CALIBRATION_DEG,
      MAX_PITCH_CALIBRATION_DEG,
    ),
    rollDeg: calibration.rollDeg,
  };
}
