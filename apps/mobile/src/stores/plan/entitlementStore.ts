import { entitlementRecord, isVipAt, type Entitlement } from '@tactwell/core/plan';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlanDependencies } from '../StoreDependencies';

interface EntitlementState {
  /** The store's last answer, however old. */
  entitlement: Entitlement;
  /** Whether `entitlement` granted VIP when it was last evaluated. */
  isVip: boolean;
}

interface EntitlementActions {
  hydrate: () => Promise<void>;
  /** Evaluates the cached entitlement against the current time. */
  checkIsVip: () => boolean;
  /** Asks the store. If it is unreachable, the cached entitlement stays. */
  refreshEntitlement: () => Promise<void>;
  setEntitlement: (entitlement: Entitlement) => void;
}

export type EntitlementStore = StoreApi<EntitlementState & EntitlementActions>;

export function createEntitlementStore({ services, records }: PlanDependencies): EntitlementStore {
  const { billing, getCurrentDate } = services;
  const record = records.open(entitlementRecord);
  let latestRequestId = 0;

  return createStore((set, get) => ({
    entitlement: entitlementRecord.defaultValue,
    isVip: false,

    async hydrate() {
      const { value: entitlement } = await record.load();
      set({ entitlement });
      get().checkIsVip();
      billing.addChangeListener(() => void get().refreshEntitlement());
    },

    checkIsVip() {
      set({ isVip: isVipAt(get().entitlement, getCurrentDate()) });
      return get().isVip;
    },

    async refreshEntitlement() {
      get().checkIsVip();
      const requestId = ++latestRequestId;
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (entitlement && requestId === latestRequestId) get().setEntitlement(entitlement);
    },

    setEntitlement(entitlement) {
      // A check that started before a purchase must not undo it.
      latestRequestId++;
      set({ entitlement });
      get().checkIsVip();
      void record.save(entitlement);
    },
  }));
}
