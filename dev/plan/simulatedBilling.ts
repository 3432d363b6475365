import {
  createFreeEntitlement,
  createVipEntitlement,
  PLANS,
  type BillingResult,
  type Plan,
} from '@tactwell/core/plan';
import { DAY_MS } from '@tactwell/core/time';
import type { StoreApi } from 'zustand/vanilla';
import type { Billing } from '@/services/plan/Billing';

const PRODUCTS: Record<Plan, { displayPrice: string; durationDays: number }> = {
  weekly: { displayPrice: '$1.99', durationDays: 7 },
  monthly: { displayPrice: '$4.99', durationDays: 30 },
  yearly: { displayPrice: '$29.99', durationDays: 365 },
};

export interface SimulatedStoreState {
  subscription: { plan: Plan; expiresAtMs: number } | null;
  purchaseOutcome: BillingResult['status'];
  isReachable: boolean;
  settingsOpenCount: number;
}

export const INITIAL_STORE_STATE: SimulatedStoreState = {
  subscription: null,
  purchaseOutcome: 'completed',
  isReachable: true,
  settingsOpenCount: 0,
};

export type SimulatedBilling = ReturnType<typeof createSimulatedBilling>;

/** An app store in `state`. It tells the app of a change only when `reportChange` is called. */
export function createSimulatedBilling(
  state: StoreApi<SimulatedStoreState>,
  getCurrentDate: () => Date,
) {
  const listeners: (() => void)[] = [];

  function respondWith<Result>(getResult: () => Result): Promise<Result> {
    return state.getState().isReachable
      ? Promise.resolve(getResult())
      : Promise.reject(new Error('The simulated store is unreachable'));
  }

  function readEntitlement() {
    const { subscription } = state.getState();
    const now = getCurrentDate();
    return subscription && subscription.expiresAtMs > now.getTime()
      ? createVipEntitlement(subscription.plan, new Date(subscription.expiresAtMs), now)
      : createFreeEntitlement(now);
  }

  function grantPlan(plan: Plan, durationDays = PRODUCTS[plan].durationDays): void {
    const expiresAtMs = getCurrentDate().getTime() + durationDays * DAY_MS;
    state.setState({ subscription: { plan, expiresAtMs } });
  }

  function purchasePlan(plan: Plan): BillingResult {
    const status = state.getState().purchaseOutcome;
    if (status !== 'completed') return { status };
    grantPlan(plan);
    return { status, entitlement: readEntitlement() };
  }

  const billing: Billing = {
    getPlans: () =>
      respondWith(() => PLANS.map((plan) => ({ plan, displayPrice: PRODUCTS[plan].displayPrice }))),
    purchase: (plan) => respondWith(() => purchasePlan(plan)),
    restore: () => respondWith(() => ({ status: 'completed', entitlement: readEntitlement() })),
    getEntitlement: () => respondWith(readEntitlement),
    addChangeListener: (listener) => listeners.push(listener),
    openSubscriptionSettings: () =>
      respondWith(() =>
        state.setState({ settingsOpenCount: state.getState().settingsOpenCount + 1 }),
      ),
  };

  function reportChange(): void {
    for (const listener of listeners) listener();
  }

  return { ...billing, state, grantPlan, reportChange };
}
