import { getDaylightWarning } from "./daylight";

/** The sun is up from 06:56 to 15:51 UTC on 15 January. */
const INNSBRUCK = { lat: 47.27, lon: 11.39 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.63 };
const NOON = new Date("2027-01-15T12:00:00Z");

it("gives no warning for a route that ends before sunset", () => {
  expect(getDaylightWarning(NOON, 225, INNSBRUCK)).toBeNull();
});

it("warns of a route that ends after sunset", () => {
  expect(getDaylightWarning(NOON, 240, INNSBRUCK)?.kind).toBe("afterSunset");
});

it("warns of a route that no start time fits into daylight", () => {
  expect(getDaylightWarning(NOON, 600, INNSBRUCK)?.kind).toBe("longerThanDaylight");
});

it("warns in polar night", () => {
  expect(getDaylightWarning(NOON, 30, LONGYEARBYEN)?.kind).toBe("longerThanDaylight");
});

it("gives no warning in polar day", () => {
  expect(getDaylightWarning(new Date("2027-06-21T20:00:00Z"), 600, LONGYEARBYEN)).toBeNull();
});
