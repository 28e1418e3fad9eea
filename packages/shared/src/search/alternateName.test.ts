import { findMatchingAlternateName } from "./alternateName";

const MATTERHORN = { name: "Matterhorn", alternateNames: ["Mont Cervin", "Monte Cervino"] };

it("returns the alternate name that contains the query", () => {
  expect(findMatchingAlternateName(MATTERHORN, "cervino")).toBe("Monte Cervino");
});

it("returns null when the name itself contains the query", () => {
  expect(findMatchingAlternateName(MATTERHORN, "m")).toBeNull();
});
