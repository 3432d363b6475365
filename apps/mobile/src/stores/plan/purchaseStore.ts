import type { BillingResult, Plan, PlanOffer } from '@tactwell/core/plan';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlanDependencies } from '../StoreDependencies';
import type { EntitlementStore } from './entitlementStore';

const UNREACHABLE_MESSAGE = 'Couldn’t reach the store. Check your connection and try again.';

const RESULT_MESSAGES = {
  purchase: { vip: 'Welcome to VIP', free: 'The store hasn’t confirmed your purchase yet' },
  restore: { vip: 'VIP restored', free: 'No active subscription found' },
};

type Operation = keyof typeof RESULT_MESSAGES;

interface PurchaseState {
  offers: PlanOffer[];
  offersStatus: 'loading' | 'loaded' | 'failed';
  activeOperation: Operation | null;
  /** Whether a purchase is waiting for approval or payment. */
  isPurchasePending: boolean;
}

interface PurchaseActions {
  loadOffers: () => Promise<void>;
  purchasePlan: (plan: Plan) => Promise<void>;
  restorePurchases: () => Promise<void>;
  openSubscriptionSettings: () => void;
}

export type PurchaseStore = StoreApi<PurchaseState & PurchaseActions>;

export function createPurchaseStore(
  { services: { billing }, toast }: PlanDependencies,
  entitlement: EntitlementStore,
): PurchaseStore {
  const { showSuccess, showError } = toast.getState();

  return createStore((set, get) => {
    entitlement.subscribe((state, previousState) => {
      if (state.entitlement.plan !== previousState.entitlement.plan)
        set({ isPurchasePending: false });
    });

    function applyResult(operation: Operation, result: BillingResult) {
      if (result.status === 'cancelled') return;
      set({ isPurchasePending: result.status === 'pending' });
      if (result.status === 'pending') return;

      entitlement.getState().setEntitlement(result.entitlement);
      if (result.entitlement.isVip) showSuccess(RESULT_MESSAGES[operation].vip);
      else showError(RESULT_MESSAGES[operation].free);
    }

    async function runOperation(operation: Operation, callStore: () => Promise<BillingResult>) {
      if (get().activeOperation) return;
      set({ activeOperation: operation });
      const result = await callStore().catch(() => null);
      set({ activeOperation: null });
      if (result) applyResult(operation, result);
      else showError(UNREACHABLE_MESSAGE);
    }

    return {
      offers: [],
      offersStatus: 'loading',
      activeOperation: null,
      isPurchasePending: false,

      async loadOffers() {
        set({ offersStatus: 'loading' });
        const offers = await billing.getPlans().catch(() => []);
        set({ offers, offersStatus: offers.length > 0 ? 'loaded' : 'failed' });
      },

      purchasePlan: (plan) => runOperation('purchase', () => billing.purchase(plan)),
      restorePurchases: () => runOperation('restore', () => billing.restore()),

      openSubscriptionSettings() {
        billing.openSubscriptionSettings().catch(() => showError(UNREACHABLE_MESSAGE));
      },
    };
  });
}
