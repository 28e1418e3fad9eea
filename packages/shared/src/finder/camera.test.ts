import { getFocalPx, projectToScreen, unprojectFromScreen, type Lens } from "./camera";

const LENS: Lens = { width: 400, height: 800, focalPx: 600, projection: "perspective" };
const NORTH = { azimuthDeg: 0, pitchDeg: 0, rollDeg: 0 };

describe("getFocalPx", () => {
  it("fits the stream's long side to the height of a tall screen", () => {
    expect(getFocalPx({ width: 390, height: 844 }, 26)).toBeCloseTo(634.2, 1);
  });

  it("fits the stream's short side to the width of a square screen", () => {
    expect(getFocalPx({ width: 600, height: 600 }, 26)).toBeCloseTo(601.2, 1);
  });
});

describe("projectToScreen", () => {
  it.each([
    ["a larger azimuth to the right", [10, 0], NORTH, [305.8, 400]],
    ["an azimuth west of north to the left", [350, 0], NORTH, [94.2, 400]],
    ["a positive altitude above the centre", [0, 10], NORTH, [200, 294.2]],
    ["the horizon lower when pitched up", [0, 0], { ...NORTH, pitchDeg: 10 }, [200, 505.8]],
    ["the right side up when rolled clockwise", [10, 0], { ...NORTH, rollDeg: 90 }, [200, 294.2]],
  ] as const)("puts %s", (_name, [azimuthDeg, altitudeDeg], pose, [x, y]) => {
    const point = projectToScreen({ azimuthDeg, altitudeDeg }, pose, LENS);

    expect(point?.x).toBeCloseTo(x, 1);
    expect(point?.y).toBeCloseTo(y, 1);
  });

  it("returns null for a direction behind the camera", () => {
    expect(projectToScreen({ azimuthDeg: 180, altitudeDeg: 0 }, NORTH, LENS)).toBeNull();
  });

  it("is linear in azimuth with an equirectangular lens", () => {
    const lens: Lens = { ...LENS, projection: "equirectangular" };

    expect(projectToScreen({ azimuthDeg: 30, altitudeDeg: 0 }, NORTH, lens)?.x).toBeCloseTo(514.16);
  });
});

describe("unprojectFromScreen", () => {
  it.each(["perspective", "equirectangular"] as const)(
    "inverts the %s projection",
    (projection) => {
      const lens = { ...LENS, projection };
      const pose = { azimuthDeg: 355, pitchDeg: 12, rollDeg: -35 };
      const point = projectToScreen({ azimuthDeg: 8, altitudeDeg: 3 }, pose, lens)!;

      const direction = unprojectFromScreen(point, pose, lens);

      expect(direction.azimuthDeg).toBeCloseTo(8);
      expect(direction.altitudeDeg).toBeCloseTo(3);
    },
  );
});
