import { groupByMonth } from "./monthGroups";

it("sums activities by local month and year", () => {
  const dates = [new Date(2027, 0, 31, 23, 59), new Date(2027, 0, 1), new Date(2026, 0, 15)];

  const groups = groupByMonth(
    dates.map((date) => ({ startedAt: date.toISOString(), distanceM: 1000, ascentM: 100 })),
  );

  expect(groups).toMatchObject([
    { month: "2027-01", distanceM: 2000, ascentM: 200 },
    { month: "2026-01", distanceM: 1000, ascentM: 100 },
  ]);
});
