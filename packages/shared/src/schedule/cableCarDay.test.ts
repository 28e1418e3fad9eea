import type { Timetable, TimetableService } from "../api";
import { getCableCarDay, type CableCarSchedule } from "./cableCarDay";

const ALL_YEAR = { start: "01-01", end: "12-31" };
const SUMMER = { start: "06-01", end: "09-30" };
const FRIDAYS = { season: ALL_YEAR, weekdays: [5] };
const SATURDAY_10_00 = new Date("2027-01-09T10:00+01:00");

function buildService(overrides: Partial<TimetableService> = {}): TimetableService {
  return {
    direction: "up",
    calendar: { season: ALL_YEAR, weekdays: [0, 1, 2, 3, 4, 5, 6] },
    addedDates: [],
    removedDates: [],
    times: ["09:00", "10:15"],
    intervals: [],
    ...overrides,
  };
}

function buildCableCar(
  services: Partial<TimetableService>[],
  overrides: Partial<Timetable> = {},
): CableCarSchedule {
  const timeZone = "Europe/Vienna";
  const timetable = {
    timeZone,
    validity: null,
    services: services.map(buildService),
    updatedAt: "2027-01-01T00:00:00Z",
    ...overrides,
  };
  return { timeZone, seasons: [ALL_YEAR], timetable };
}

function getUphillDay(cableCar: CableCarSchedule, now = SATURDAY_10_00) {
  return getCableCarDay(cableCar, "up", now);
}

describe("departures", () => {
  it("merges services in time order without duplicates", () => {
    const cableCar = buildCableCar([{ times: ["11:00"] }, { times: ["08:00", "11:00"] }]);

    expect(getUphillDay(cableCar)).toMatchObject({
      departures: [{ time: "08:00" }, { time: "11:00" }],
    });
  });

  it("excludes the other direction", () => {
    const cableCar = buildCableCar([{ times: ["11:00"] }, { direction: "down" }]);

    expect(getUphillDay(cableCar)).toMatchObject({ departures: [{ time: "11:00" }] });
  });

  it("selects the first departure after now as the next", () => {
    expect(getUphillDay(buildCableCar([{ times: ["09:00", "10:15", "11:00"] }]))).toMatchObject({
      nextDeparture: { time: "10:15", instant: new Date("2027-01-09T09:15Z") },
    });
  });

  it("has no next departure after the last one", () => {
    expect(getUphillDay(buildCableCar([{ times: ["09:00"] }]))).toMatchObject({
      nextDeparture: null,
    });
  });

  it("includes the previous date's times past 24:00", () => {
    const cableCar = buildCableCar([{ calendar: FRIDAYS, times: ["23:30", "24:30"] }]);

    expect(getUphillDay(cableCar)).toMatchObject({ departures: [{ time: "00:30" }] });
  });

  it("keeps clock times on the date when daylight saving time starts", () => {
    const cableCar = buildCableCar([{ times: ["09:00"] }]);

    expect(getUphillDay(cableCar, new Date("2027-03-28T00:30Z"))).toMatchObject({
      departures: [{ time: "09:00", instant: new Date("2027-03-28T07:00Z") }],
    });
  });

  it("converts the agency's time zone to the lift's", () => {
    const cableCar = buildCableCar([{ times: ["09:00"] }], { timeZone: "Europe/London" });

    expect(getUphillDay(cableCar)).toMatchObject({ departures: [{ time: "10:00" }] });
  });

  it("derives no departure from an interval", () => {
    const intervals = [{ start: "08:30", end: "16:30", headwayMinutes: 15 }];

    expect(getUphillDay(buildCableCar([{ times: [], intervals }]))).toMatchObject({
      departures: [],
      nextInterval: { start: { time: "08:30" }, end: { time: "16:30" }, headwayMinutes: 15 },
    });
  });

  it.each([
    ["25:00", "operating"],
    ["24:00", "noService"],
  ])("with the previous date's interval ending at %s is %s", (end, expectedState) => {
    const intervals = [{ start: "20:00", end, headwayMinutes: 30 }];
    const cableCar = buildCableCar([{ calendar: FRIDAYS, times: [], intervals }]);

    expect(getUphillDay(cableCar).state).toBe(expectedState);
  });
});

describe("state", () => {
  it("is operating on an added date", () => {
    const cableCar = buildCableCar([{ calendar: null, addedDates: ["2027-01-09"] }]);

    expect(getUphillDay(cableCar).state).toBe("operating");
  });

  it("is noService on a removed date", () => {
    expect(getUphillDay(buildCableCar([{ removedDates: ["2027-01-09"] }])).state).toBe("noService");
  });

  it("is outOfSeason outside every season", () => {
    const cableCar = buildCableCar([{ calendar: { season: SUMMER, weekdays: [6] } }]);

    expect(getUphillDay({ ...cableCar, seasons: [SUMMER] }).state).toBe("outOfSeason");
  });

  it("is timetableNotValid after the timetable expires", () => {
    const season = { start: "2021-01-01", end: "2021-12-11" };
    const cableCar = buildCableCar([{ calendar: { season, weekdays: [6] } }], { validity: season });

    expect(getUphillDay({ ...cableCar, seasons: [season] }).state).toBe("timetableNotValid");
  });

  it("is noTimetable without a timetable", () => {
    const cableCar = { timeZone: "Europe/Vienna", seasons: [], timetable: null };

    expect(getUphillDay(cableCar).state).toBe("noTimetable");
  });

  it("is noTimetable when only the other direction has one", () => {
    expect(getUphillDay(buildCableCar([{ direction: "down" }])).state).toBe("noTimetable");
  });
});
