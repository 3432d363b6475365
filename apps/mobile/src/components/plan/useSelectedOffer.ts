import { useState } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import { useActivePlan } from './useActivePlan';

/** The paywall's choice. It starts on the user's plan, or else monthly, or else the first offer. */
export function useSelectedOffer() {
  const offers = useAppStore('purchase', (state) => state.offers);
  const [selectedPlan, selectPlan] = useState(useActivePlan() ?? 'monthly');
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  return { selectedOffer, selectPlan };
}
