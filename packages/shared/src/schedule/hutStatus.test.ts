import { getHutStatus, type HutSchedule } from "./hutStatus";

const weekdays = [0, 1, 2, 3, 4, 5, 6];

function buildSummerHut(overrides: Partial<HutSchedule> = {}): HutSchedule {
  return {
    timeZone: "Europe/Vienna",
    isClosedByOperator: false,
    openCalendars: [{ season: { start: "06-01", end: "09-30" }, weekdays }],
    closedCalendars: [{ season: { start: "10-01", end: "05-31" }, weekdays }],
    ...overrides,
  };
}

describe("getHutStatus", () => {
  it("returns open in an open calendar", () => {
    expect(getHutStatus(buildSummerHut(), new Date("2027-07-01T10:00Z"))).toBe("open");
  });

  it("returns closed in a closed calendar", () => {
    expect(getHutStatus(buildSummerHut(), new Date("2027-01-09T10:00Z"))).toBe("closed");
  });

  it("returns unknown on a date in no calendar", () => {
    const hut = buildSummerHut({ openCalendars: [] });

    expect(getHutStatus(hut, new Date("2027-07-01T10:00Z"))).toBe("unknown");
  });

  it("returns closed in an open calendar when the operator closed the hut", () => {
    const hut = buildSummerHut({ isClosedByOperator: true });

    expect(getHutStatus(hut, new Date("2027-07-01T10:00Z"))).toBe("closed");
  });

  it("uses the date in the hut's time zone", () => {
    expect(getHutStatus(buildSummerHut(), new Date("2027-09-30T22:30Z"))).toBe("closed");
  });
});
