import { projectToScreen, type Lens } from "./camera";
import { dragCalibration } from "./dragCalibration";
import { applyCalibration } from "./pose";

const LENS: Lens = { width: 400, height: 800, focalPx: 600, projection: "perspective" };
const NO_CALIBRATION = { azimuthDeg: 0, pitchDeg: 0, rollDeg: 0 };

it.each([0, 90, -30])("moves the overlay with the drag at a roll of %i°", (rollDeg) => {
  const calibration = dragCalibration(NO_CALIBRATION, { x: 30, y: -20 }, rollDeg, LENS);
  const pose = applyCalibration({ azimuthDeg: 100, pitchDeg: 0, rollDeg }, calibration);

  const point = projectToScreen({ azimuthDeg: 100, altitudeDeg: 0 }, pose, LENS);

  expect(point?.x).toBeCloseTo(230, 0);
  expect(point?.y).toBeCloseTo(380, 0);
});

it("exceeds the slider's limit of 15°", () => {
  expect(dragCalibration(NO_CALIBRATION, { x: -400, y: 0 }, 0, LENS).azimuthDeg).toBeCloseTo(
    38.2,
    1,
  );
});
