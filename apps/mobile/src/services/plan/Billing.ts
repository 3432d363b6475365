import type { BillingResult, Entitlement, Plan, PlanOffer } from '@tactwell/core/plan';

/** The app store's subscriptions. Every call rejects if the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals, refunds and approved pending purchases for the lifetime of the app. */
  addChangeListener(listener: () => void): void;
  openSubscriptionSettings(): Promise<void>;
}
