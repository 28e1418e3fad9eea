import { findSummitTimeMs } from "@toposcope/shared/tracking";
import { Platform } from "react-native";

import { toDeviceFix } from "./deviceFix";

/** The geoid is 50 m above the ellipsoid here. */
const SUMMIT = { lat: 46.9, lon: 10.9, elevationM: 3000 };

function convertLocation(altitude: number, altitudeAccuracyM = 8) {
  const position = { latitude: SUMMIT.lat, longitude: SUMMIT.lon, accuracy: 5 };
  const coords = { ...position, altitude, altitude_accuracy: altitudeAccuracyM };
  return toDeviceFix({ uuid: "fix-1", timestamp: "2027-01-15T12:00:00.000Z", coords });
}

afterEach(() => jest.restoreAllMocks());

it("converts an Android fix at 3,050 m ellipsoidal to 3,000 m", () => {
  jest.replaceProperty(Platform, "OS", "android");

  expect(convertLocation(3050).ele).toBeCloseTo(3000, 0);
});

it("verifies a 3,000 m summit with an Android fix at 3,050 m", () => {
  jest.replaceProperty(Platform, "OS", "android");

  const timeMs = findSummitTimeMs([{ ...convertLocation(3050), segmentIndex: 0 }], SUMMIT);

  expect(timeMs).toBe(Date.parse("2027-01-15T12:00:00Z"));
});

it("does not correct an iOS fix", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(convertLocation(3050).ele).toBe(3050);
});

it("has no elevation when the altitude's accuracy is negative", () => {
  expect(convertLocation(0, -1).ele).toBeNull();
});
