import type { Entitlement, PlanId, Receipt } from "@toposcope/shared/api";

export interface Plan {
  id: PlanId;
  /** The billed amount as the store formats it, such as "$29.99". */
  priceText: string;
  /** Null when the plan has no trial, or the user has had it. */
  trialDays: number | null;
}

/** What the store account of this phone owns, with the proof that the server verifies. */
export interface StoreEntitlement extends Entitlement {
  receipts: Receipt[];
}

/** A "pending" purchase waits for an approval or a payment outside the app. */
export type PurchaseOutcome = "purchased" | "pending" | "cancelled" | "alreadyOwned";

/** The app store's billing. Every method rejects with `StoreUnavailableError` without a store. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  /**
   * Rejects when the payment fails. Buying needs no account, so the server may never see the
   * receipt: an adapter finishes (Apple) or acknowledges (Google) the transaction itself.
   */
  purchase: (planId: PlanId) => Promise<PurchaseOutcome>;
  /** Loads the store account's purchases onto this phone. It can ask for the store's password. */
  restore: () => Promise<StoreEntitlement>;
  /** Rejects when the store cannot confirm the state, so that an unseen renewal is not an expiry. */
  getEntitlement: () => Promise<StoreEntitlement>;
}

export class StoreUnavailableError extends Error {
  constructor() {
    super("The app store is unavailable");
  }
}

const rejectAsUnavailable = () => Promise.reject(new StoreUnavailableError());

/** The billing of a build that has no store adapter. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
