import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useAppStore';

/** Opens the paywall whenever the use gate refuses a start. */
export function usePaywallRequests(): void {
  const navigation = useAppNavigation();
  const { usage } = useStores();

  useEffect(
    () =>
      usage.subscribe(({ paywallRequest }, previousState) => {
        if (paywallRequest && paywallRequest !== previousState.paywallRequest) {
          navigation.navigate('Paywall', { limitedFeature: paywallRequest.feature });
        }
      }),
    [navigation, usage],
  );
}
