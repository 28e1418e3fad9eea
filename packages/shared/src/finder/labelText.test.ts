import { estimateTextWidthPx, shortenPeakName } from "./labelText";

describe("shortenPeakName", () => {
  it.each([
    ["Nockwand (Rautwand)", "Nockwand"],
    ["Wilder Freiger - Cima Libera", "Wilder Freiger"],
    ["Aoraki / Mount Cook", "Aoraki"],
    ["Östliche Praxmarerkarspitze", "Östliche Praxmarerkarspitze"],
    ["Aiguille de Saint-Exupéry", "Aiguille de Saint-Exupéry"],
    ["Ortler - Ortles", "Ortler - Ortles"],
  ])("converts %s to %s", (name, expected) => {
    expect(shortenPeakName(name)).toBe(expected);
  });
});

describe("estimateTextWidthPx", () => {
  it("allows at least one em for each ideograph", () => {
    expect(estimateTextWidthPx("富士山", 10)).toBeGreaterThanOrEqual(30);
  });
});
