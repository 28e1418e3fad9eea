import { Platform } from "react-native";

import { toSeaLevelAltitudeM } from "./seaLevelAltitude";

const MATTERHORN = { lat: 45.9763, lon: 7.6586 };

afterEach(() => jest.restoreAllMocks());

it("subtracts the geoid height on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");

  expect(toSeaLevelAltitudeM(MATTERHORN, 4530.6)).toBeCloseTo(4478, 0);
});

it("returns the reported altitude on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(toSeaLevelAltitudeM(MATTERHORN, 4478)).toBe(4478);
});
