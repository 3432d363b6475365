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

/** Returns the reservation of a start that spends no use. */
export function createFreeReservation(): UseReservation {
  return { refund: () => undefined };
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
  const refundableReservations = new Set<UseReservation>();

  return createStore((set, get) => {
    function saveUsage(usage: DailyUsage) {
      set({ usage });
      void record.save(usage);
    }

    function spendUse(feature: Feature): UseReservation {
      const reservation = {
        refund() {
          if (!refundableReservations.delete(reservation)) return;
          saveUsage(addUses(get().usage, feature, -1));
        },
      };
      refundableReservations.add(reservation);
      saveUsage(addUses(get().usage, feature, 1));
      return reservation;
    }

    return {
      usage: dailyUsageRecord.defaultValue,
      paywallRequest: null,

      async hydrate() {
        const { value } = await record.load();
        set({ usage: value });
        get().refreshDate();
      },

      refreshDate() {
        const previousUsage = get().usage;
        const usage = getUsageAt(previousUsage, getCurrentDate());
        if (usage === previousUsage) return;

        refundableReservations.clear();
        // Counts that stayed in storage would come back with their date.
        if (Object.values(previousUsage.counts).some((count) => count > 0)) saveUsage(usage);
        else set({ usage });
      },

      reserveUse(feature) {
        if (!get().hasUsesLeft(feature)) {
          get().requestPaywall(feature);
          return null;
        }
        return isVip() ? createFreeReservation() : spendUse(feature);
      },

      hasUsesLeft(feature) {
        get().refreshDate();
        return isVip() || getRemainingUses(get().usage, feature) > 0;
      },

      requestPaywall: (feature) => set({ paywallRequest: { feature } }),
    };
  });
}
