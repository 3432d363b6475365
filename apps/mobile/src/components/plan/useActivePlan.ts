import type { Plan } from '@tactwell/core/plan';
import { useAppStore } from '@/hooks/useAppStore';

/** Returns the user's VIP plan, or null on the free plan. */
export function useActivePlan(): Plan | null {
  return useAppStore('entitlement', (state) => (state.isVip ? state.entitlement.plan : null));
}
