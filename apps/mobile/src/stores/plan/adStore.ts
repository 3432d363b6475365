import { canShowAd, lastAdShownAtRecord } from '@tactwell/core/plan';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { logFailure } from '@/services/logging';
import type { PlanDependencies } from '../StoreDependencies';
import type { EntitlementStore } from './entitlementStore';

interface AdState {
  lastShownAt: number | null;
  isLoading: boolean;
}

interface AdActions {
  hydrate: () => Promise<void>;
  /** Shows an interstitial if the rules allow one. Users are never told of a failure. */
  requestInterstitial: () => Promise<void>;
}

export type AdStore = StoreApi<AdState & AdActions>;

export function createAdStore(
  { services: { adSlot, getCurrentDate }, records, audioSession }: PlanDependencies,
  entitlement: EntitlementStore,
): AdStore {
  const record = records.open(lastAdShownAtRecord);

  return createStore((set, get) => {
    function isAdAllowed(): boolean {
      return canShowAd({
        isVip: entitlement.getState().checkIsVip(),
        isAudioActive: audioSession.isActive(),
        lastShownAt: get().lastShownAt,
        now: getCurrentDate(),
      });
    }

    return {
      lastShownAt: null,
      isLoading: false,

      async hydrate() {
        const { value: lastShownAt } = await record.load();
        set({ lastShownAt });
      },

      async requestInterstitial() {
        if (!adSlot || get().isLoading || !isAdAllowed()) return;
        set({ isLoading: true });
        try {
          const activationCount = audioSession.getActivationCount();
          const interstitial = await adSlot.loadInterstitial();
          const hasSoundBegun = audioSession.getActivationCount() !== activationCount;
          if (!interstitial || hasSoundBegun || !isAdAllowed()) return;

          await interstitial.show();
          set({ lastShownAt: getCurrentDate().getTime() });
          await record.save(get().lastShownAt);
        } catch (error) {
          logFailure('show an interstitial', error);
        } finally {
          set({ isLoading: false });
        }
      },
    };
  });
}
