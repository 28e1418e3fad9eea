import { formatAge, formatSeason, formatUpdateTime } from "./detailText";

const NOW = new Date("2027-01-15T12:00:00Z");

it.each([
  ["2027-01-15T12:05:00Z", "just now"],
  ["2027-01-15T11:01:00Z", "59 min ago"],
  ["2027-01-14T11:00:00Z", "25 h ago"],
  ["2027-01-12T11:00:00Z", "3 days ago"],
])("formats the age of %s as %s", (instant, expectedText) => {
  expect(formatAge(instant, NOW)).toBe(expectedText);
});

it.each([
  ["2027-01-14T23:10:00Z", "Updated today, 00:10"],
  ["2027-01-14T22:10:00Z", "Updated yesterday, 23:10"],
  ["2026-10-01T05:10:00Z", "Updated 1 Oct 2026, 07:10"],
  [null, "Update time unknown"],
])("formats updatedAt %s in the place's time zone as %s", (updatedAt, expectedText) => {
  expect(formatUpdateTime(updatedAt, "Europe/Vienna", NOW)).toBe(expectedText);
});

it.each([
  ["12-20", "02-29", "20 December – 29 February"],
  ["01-01", "12-31", "All year"],
  ["2027-06-15", "2027-09-30", "15 Jun 2027 – 30 Sep 2027"],
])("formats the season from %s to %s as %s", (start, end, expectedText) => {
  expect(formatSeason({ start, end })).toBe(expectedText);
});
