import {
  StoreUnavailableError,
  type Billing,
  type Plan,
  type PurchaseOutcome,
  type StoreEntitlement,
} from "@toposcope/app/src/services/billing";
import type { Clock } from "@toposcope/app/src/services/clock";
import type { Entitlement, PlanId } from "@toposcope/shared/api";
import { FREE_ENTITLEMENT, resolveEntitlement } from "@toposcope/shared/entitlement";

import type { SimulatorState } from "../simulator/simulatorState";
import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import {
  buildPurchase,
  isPurchaseActive,
  toReceipt,
  TRIAL_DAYS,
  type FakePurchase,
} from "./fakePurchases";

/** A store whose purchases and answers are simulator state. Its subscriptions never renew. */
export class FakeBilling implements Billing {
  constructor(private readonly clock: Clock) {}

  async getPlans(): Promise<Plan[]> {
    const { purchases } = await connectToStore();
    return [
      { id: "yearly", priceText: "$29.99", trialDays: offersTrial(purchases) ? TRIAL_DAYS : null },
      { id: "monthly", priceText: "$4.99", trialDays: null },
      { id: "lifetime", priceText: "$59.99", trialDays: null },
    ];
  }

  async purchase(planId: PlanId): Promise<PurchaseOutcome> {
    const { purchases, storeAnswer } = await connectToStore();
    if (storeAnswer === "failed") throw new Error(`The payment for plan "${planId}" was declined`);
    if (storeAnswer === "pending" || storeAnswer === "cancelled") return storeAnswer;

    const now = this.clock.now();
    updateSimulator({ needsRestore: false });
    if (purchases.some((purchase) => purchase.planId === planId && isPurchaseActive(purchase, now)))
      return "alreadyOwned";

    const isTrial = planId === "yearly" && offersTrial(purchases);
    updateSimulator({
      purchases: [...purchases, buildPurchase(planId, now, isTrial)],
    });
    return "purchased";
  }

  async restore(): Promise<StoreEntitlement> {
    await connectToStore();
    updateSimulator({ needsRestore: false });
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const { purchases, needsRestore } = await connectToStore();
    const now = this.clock.now();
    const activePurchases = purchases.filter(
      (purchase) => !needsRestore && isPurchaseActive(purchase, now),
    );
    const reports = activePurchases.map((purchase) => ({
      entitlement: toEntitlement(purchase),
      checkedAt: now.toISOString(),
    }));
    return { ...resolveEntitlement(reports, now), receipts: activePurchases.map(toReceipt) };
  }
}

function connectToStore(): Promise<SimulatorState> {
  const state = useSimulatorStore.getState();
  const isAvailable = state.isOnline && state.storeAnswer !== "unavailable";
  return isAvailable ? Promise.resolve(state) : Promise.reject(new StoreUnavailableError());
}

function offersTrial(purchases: FakePurchase[]): boolean {
  return purchases.every(({ planId }) => planId === "lifetime");
}

function toEntitlement({ planId, expiresAt, isTrial }: FakePurchase): Entitlement {
  if (planId === "lifetime") return { ...FREE_ENTITLEMENT, tier: "lifetime", ownsLifetime: true };
  return { ...FREE_ENTITLEMENT, tier: "premium", expiresAt, trial: isTrial };
}
