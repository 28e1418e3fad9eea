import dayjs from "dayjs";

import type { Entitlement } from "../api";

/** How long a subscription outlasts `expiresAt` while its renewal cannot be checked. */
export const RENEWAL_GRACE_DAYS = 14;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: "free",
  expiresAt: null,
  trial: false,
  ownsLifetime: false,
  isRenewalUnconfirmed: false,
};

/** What the phone's store or the server reported, and when. */
export interface EntitlementReport {
  entitlement: Entitlement;
  checkedAt: string;
}

/** Combines reports of any age into the entitlement that holds at `now`. */
export function resolveEntitlement(reports: EntitlementReport[], now: Date): Entitlement {
  const ownsLifetime = reports.some(({ entitlement }) => entitlement.ownsLifetime);
  const [subscription] = reports
    .filter((report) => isSubscriptionActive(report, now))
    .map(({ entitlement }) => entitlement)
    .sort((first, second) => dayjs(second.expiresAt).diff(first.expiresAt));
  if (!subscription)
    return { ...FREE_ENTITLEMENT, tier: ownsLifetime ? "lifetime" : "free", ownsLifetime };

  const isRenewalUnconfirmed = !dayjs(now).isBefore(subscription.expiresAt);
  return { ...subscription, ownsLifetime, isRenewalUnconfirmed };
}

export function getGracePeriodEnd(expiresAt: string): Date {
  return dayjs(expiresAt)
    .add(RENEWAL_GRACE_DAYS * 24, "hour")
    .toDate();
}

function isSubscriptionActive({ entitlement, checkedAt }: EntitlementReport, now: Date): boolean {
  const { tier, expiresAt, isRenewalUnconfirmed } = entitlement;
  if (tier !== "premium" || expiresAt === null) return false;

  const mayHaveRenewed = isRenewalUnconfirmed || dayjs(checkedAt).isBefore(expiresAt);
  return dayjs(now).isBefore(mayHaveRenewed ? getGracePeriodEnd(expiresAt) : expiresAt);
}
