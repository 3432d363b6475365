import {
  addUses,
  dailyUsageRecord,
  getRemainingUses,
  getUsageAt,
  type DailyUsage,
  type Feature,
} from '@tactwell/core/usage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Records } from '@/services/records/records';

export interface UseReservation {
  /** Gives the use back after a failed start. Further calls do nothing. */
  refund: () => void;
}

interface UsageState {
  usage: DailyUsage;
  /** A new object for each refused start. The navigator opens the paywall when it changes. */
  paywallRequest: { feature: Feature } | null;
}

interface UsageActions {
  hydrate: () => Promise<void>;
  /** Resets the counts if the local date has changed. */
  refreshDate: () => void;
  /** Spends one use of `feature`. At the limit, it opens the paywall and returns null. */
  reserveUse: (feature: Feature) => UseReservation | null;
  /** Returns whether `reserveUse` would succeed, without its effects. */
  hasUsesLeft: (feature: Feature) => boolean;
  requestPaywall: (feature: Feature) => void;
}

export type UsageStore = StoreApi<UsageState & UsageActions>;

interface Dependencies {
  records: Records;
  getCurrentDate: () => Date;
  isVip: () => boolean;
}

/** The use gate that all four tools pass before they start. */
export function createUsageStore({ records, getCurrentDate, isVip }: Dependencies): UsageStore {
  const record = records.open(dailyUsageRecord);

  return createStore((set, get) => {
    function saveUsage(usage: DailyUsage) {
      set({ usage });
      void record.save(usage);
    }

    function spendUse(feature: Feature): UseReservation {
      let refundableDate: string | null = get().usage.date;
      saveUsage(addUses(get().usage, feature, 1));
      return {
        refund() {
          if (get().usage.date === refundableDate) saveUsage(addUses(get().usage, feature, -1));
          refundableDate = null;
        },
      };
    }

    return {
      usage: dailyUsageRecord.defaultValue,
      paywallRequest: null,

      async hydrate() {
        const { value } = await record.load();
        set({ usage: getUsageAt(value, getCurrentDate()) });
      },

      refreshDate: () => set({ usage: getUsageAt(get().usage, getCurrentDate()) }),

      reserveUse(feature) {
        if (isVip()) return { refund: () => undefined };
        if (get().hasUsesLeft(feature)) return spendUse(feature);
        get().requestPaywall(feature);
        return null;
      },

      hasUsesLeft(feature) {
        get().refreshDate();
        return isVip() || getRemainingUses(get().usage, feature) > 0;
      },

      requestPaywall: (feature) => set({ paywallRequest: { feature } }),
    };
  });
}
