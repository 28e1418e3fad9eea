import { getLocalDate, getLocalDateTime } from "../schedule";
import { getDaylight } from "./daylight";

const TROMSO = { lat: 69.65, lon: 18.96 };

it("returns the times of the summer solstice in London", () => {
  const { sunrise, sunset } = getDaylight(
    { lat: 51.507, lon: -0.128 },
    "2027-06-21",
    "Europe/London",
  );

  expect(getLocalDateTime(sunrise!, "Europe/London").time).toBe("04:43");
  expect(getLocalDateTime(sunset!, "Europe/London").time).toBe("21:21");
});

it("keeps the local date in a zone that is a day ahead of its longitude", () => {
  const { sunrise } = getDaylight({ lat: -13.83, lon: -171.77 }, "2027-01-15", "Pacific/Apia");

  expect(getLocalDate(sunrise!, "Pacific/Apia")).toBe("2027-01-15");
});

it("reports a polar day", () => {
  expect(getDaylight(TROMSO, "2027-06-21", "Europe/Oslo").kind).toBe("polarDay");
});

it("reports a polar night", () => {
  expect(getDaylight(TROMSO, "2027-12-21", "Europe/Oslo").kind).toBe("polarNight");
});
