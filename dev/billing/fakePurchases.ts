// The end-to-end tests and `inspect` import this file, so it must not depend on React Native.
import type { PlanId, Receipt } from "@toposcope/shared/api";
import { DAY_MS } from "@toposcope/shared/units";

export const TRIAL_DAYS = 7;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

export interface FakePurchase {
  /** The server lets only one account have each ID. */
  fakePurchaseId: string;
  planId: PlanId;
  expiresAt: string | null;
  isTrial: boolean;
}

export type TestPlan = PlanId | "free" | "trial" | "expired";

export function buildPurchase(planId: PlanId, purchasedAt: Date, isTrial = false): FakePurchase {
  const fakePurchaseId = Math.random().toString(36).slice(2);
  if (planId === "lifetime") return { fakePurchaseId, planId, expiresAt: null, isTrial };

  const periodMs = (isTrial ? TRIAL_DAYS : PERIOD_DAYS[planId]) * DAY_MS;
  const expiresAt = new Date(purchasedAt.getTime() + periodMs).toISOString();
  return { fakePurchaseId, planId, expiresAt, isTrial };
}

/** Returns the purchases of a store account that is on `plan`. "expired" is a trial that has ended. */
export function buildPurchases(plan: TestPlan, now: Date): FakePurchase[] {
  if (plan === "free") return [];
  if (plan === "trial") return [buildPurchase("yearly", now, true)];
  if (plan === "expired")
    return buildPurchases("trial", new Date(now.getTime() - (TRIAL_DAYS + 1) * DAY_MS));
  return [buildPurchase(plan, now)];
}

/** Returns the plan of the latest purchase. */
export function getTestPlan(purchases: FakePurchase[], now: Date): TestPlan {
  const purchase = purchases.at(-1);
  if (!purchase) return "free";
  if (!isPurchaseActive(purchase, now)) return "expired";
  return purchase.isTrial ? "trial" : purchase.planId;
}

export function isPurchaseActive({ expiresAt }: FakePurchase, now: Date): boolean {
  return expiresAt === null || new Date(expiresAt) > now;
}

/** Only the development server accepts this receipt. */
export function toReceipt({ planId, ...token }: FakePurchase): Receipt {
  return { store: "apple", planId, token: JSON.stringify(token) };
}
