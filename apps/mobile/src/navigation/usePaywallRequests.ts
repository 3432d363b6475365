import { useEffect, useRef } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

/** Opens the paywall whenever the use gate refuses a start. */
export function usePaywallRequests(): void {
  const navigation = useAppNavigation();
  const request = useAppStore('usage', (state) => state.paywallRequest);
  // The store outlives the component tree, so it can hold an old request on mount.
  const handledRequest = useRef(request);

  useEffect(() => {
    if (!request || request === handledRequest.current) return;
    handledRequest.current = request;
    navigation.navigate('Paywall', { limitedFeature: request.feature });
  }, [navigation, request]);
}
