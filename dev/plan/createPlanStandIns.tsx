import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { AdSlot } from '@/services/plan/AdSlot';
import { getSimulatedDate } from '../system/simulatedDate';
import { BillingPanel } from './BillingPanel';
import { createSimulatedBilling, INITIAL_STORE_STATE } from './simulatedBilling';

const emptyAdSlot: AdSlot = { loadInterstitial: () => Promise.resolve(null) };

export function createPlanStandIns() {
  const state = createStore(persist(() => INITIAL_STORE_STATE, { name: 'simulatedStore' }));
  const billing = createSimulatedBilling(state, getSimulatedDate);
  return { services: { billing, adSlot: emptyAdSlot }, panel: <BillingPanel billing={billing} /> };
}
