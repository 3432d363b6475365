import { useEffect, useState } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useActivePlan } from './useActivePlan';

/** Closes the screen after a purchase, a restore or the approval of a pending purchase. */
export function useGoBackOnNewPlan(): void {
  const navigation = useAppNavigation();
  const activePlan = useActivePlan();
  const [initialPlan] = useState(activePlan);

  useEffect(() => {
    if (activePlan !== null && activePlan !== initialPlan) navigation.goBack();
  }, [activePlan, initialPlan, navigation]);
}
