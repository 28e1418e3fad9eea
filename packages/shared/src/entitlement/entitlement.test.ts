import type { Entitlement } from "../api";
import { FREE_ENTITLEMENT, resolveEntitlement, type EntitlementReport } from "./entitlement";
import { isActionAllowed } from "./limits";

const LIFETIME_REPORT: EntitlementReport = {
  entitlement: { ...FREE_ENTITLEMENT, tier: "lifetime", ownsLifetime: true },
  checkedAt: "2020-01-01T00:00:00Z",
};

/** A subscription that expires on 2027-03-10. */
function buildSubscriptionReport(
  checkedAt: string,
  fields: Partial<Entitlement> = {},
): EntitlementReport {
  const expiresAt = "2027-03-10T00:00:00Z";
  return { entitlement: { ...FREE_ENTITLEMENT, tier: "premium", expiresAt, ...fields }, checkedAt };
}

describe("resolveEntitlement", () => {
  it("is free without a report", () => {
    expect(resolveEntitlement([], new Date("2027-03-01")).tier).toBe("free");
  });

  it("is premium during a trial", () => {
    const reports = [
      LIFETIME_REPORT,
      buildSubscriptionReport("2027-03-03T00:00:00Z", { trial: true }),
    ];

    expect(resolveEntitlement(reports, new Date("2027-03-05"))).toEqual({
      tier: "premium",
      expiresAt: "2027-03-10T00:00:00Z",
      trial: true,
      ownsLifetime: true,
      isRenewalUnconfirmed: false,
    });
  });

  it.each([
    ["2027-03-23T23:59:59Z", "premium"],
    ["2027-03-24T00:00:00Z", "free"],
  ])("with an unchecked renewal, at %s is %s", (now, expectedTier) => {
    const report = buildSubscriptionReport("2027-03-09T00:00:00Z");

    expect(resolveEntitlement([report], new Date(now)).tier).toBe(expectedTier);
  });

  it("holds while the server reports that it cannot reach the store", () => {
    const report = buildSubscriptionReport("2027-03-11T00:00:00Z", { isRenewalUnconfirmed: true });

    expect(resolveEntitlement([report], new Date("2027-03-12")).tier).toBe("premium");
  });

  it("falls back to lifetime when a check after the expiry found no renewal", () => {
    const reports = [buildSubscriptionReport("2027-03-11T00:00:00Z"), LIFETIME_REPORT];

    expect(resolveEntitlement(reports, new Date("2027-03-12")).tier).toBe("lifetime");
  });

  it("takes the subscription that expires last", () => {
    const renewed = buildSubscriptionReport("2027-03-11T00:00:00Z", {
      expiresAt: "2027-04-10T00:00:00Z",
    });
    const reports = [buildSubscriptionReport("2027-03-09T00:00:00Z"), renewed];

    expect(resolveEntitlement(reports, new Date("2027-03-12")).expiresAt).toBe(
      "2027-04-10T00:00:00Z",
    );
  });
});

describe("isActionAllowed", () => {
  it.each([
    [{ feature: "saveRoute", savedRouteCount: 2 }, ["free", "lifetime", "premium"]],
    [{ feature: "saveRoute", savedRouteCount: 3 }, ["premium"]],
    [{ feature: "distantMap" }, ["lifetime", "premium"]],
    [{ feature: "distantPeaks" }, ["lifetime", "premium"]],
    [{ feature: "offlineRegion" }, ["premium"]],
    [{ feature: "flyoverExport" }, ["premium"]],
  ] as const)("allows %j to %j", (action, expectedTiers) => {
    const tiers = (["free", "lifetime", "premium"] as const).filter((tier) =>
      isActionAllowed({ ...FREE_ENTITLEMENT, tier }, action),
    );

    expect(tiers).toEqual(expectedTiers);
  });
});
