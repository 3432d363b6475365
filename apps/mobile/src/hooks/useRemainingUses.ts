import { getRemainingUses, type Feature } from '@tactwell/core/usage';
import { useAppStore } from './useAppStore';

/** Returns today's free uses left of `feature`, or null if there is no limit. */
export function useRemainingUses(feature: Feature): number | null {
  const isVip = useAppStore('entitlement', (state) => state.isVip);
  const remainingUses = useAppStore('usage', (state) => getRemainingUses(state.usage, feature));
  return isVip ? null : remainingUses;
}
