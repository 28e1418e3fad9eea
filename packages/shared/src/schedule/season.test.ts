import { isInCalendar, isInSeason } from "./season";

describe("isInSeason", () => {
  it.each([
    ["2026-12-19", false],
    ["2026-12-20", true],
    ["2027-01-09", true],
    ["2027-04-15", true],
    ["2027-04-16", false],
  ])("wraps a season from 12-20 to 04-15: %s is %s", (date, expected) => {
    expect(isInSeason({ start: "12-20", end: "04-15" }, date)).toBe(expected);
  });

  it("does not repeat a dated season in the next year", () => {
    expect(isInSeason({ start: "2026-06-01", end: "2026-09-30" }, "2027-07-01")).toBe(false);
  });
});

describe("isInCalendar", () => {
  it.each([
    ["2027-01-10", true],
    ["2027-01-11", false],
  ])("matches weekday 0 on Sunday only: %s is %s", (date, expected) => {
    const calendar = { season: { start: "01-01", end: "12-31" }, weekdays: [0] };

    expect(isInCalendar(calendar, date)).toBe(expected);
  });
});
