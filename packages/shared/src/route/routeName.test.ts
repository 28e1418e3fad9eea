import type { CatalogEntry } from "../api";
import { findLandmarkName, truncateRouteName } from "./routeName";

function buildEntry(kind: CatalogEntry["kind"], lat: number): CatalogEntry {
  return { id: kind, kind, name: kind, lat, lon: 0, elevationM: null, importance: 0 };
}

it("names a point after a village 1 km away rather than a summit 500 m away", () => {
  const entries = [buildEntry("peak", 0.0045), buildEntry("place", 0.009)];

  expect(findLandmarkName(entries, { lat: 0, lon: 0 })).toBe("place");
});

it("keeps a name of 60 characters", () => {
  expect(truncateRouteName("a".repeat(60))).toBe("a".repeat(60));
});

it("truncates between code points", () => {
  expect(truncateRouteName("🏔".repeat(31))).toBe(`${"🏔".repeat(29)}…`);
});
