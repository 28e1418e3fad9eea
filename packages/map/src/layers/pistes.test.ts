import { getPisteGrade } from "./pistes";

describe("getPisteGrade", () => {
  it.each([
    [{ class: "downhill", difficulty: "expert" }, "advanced"],
    [{ class: "downhill" }, "ungraded"],
    [{ class: "nordic", difficulty: "easy" }, "nordic"],
  ])("grades %j as %s", (properties, expectedGrade) => {
    expect(getPisteGrade(properties)).toBe(expectedGrade);
  });
});
