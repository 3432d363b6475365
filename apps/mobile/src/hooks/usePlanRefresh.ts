import { useAppState } from '@react-native-community/hooks';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from './useAppStore';

/** Checks the local date and the subscription at launch and on each return to the app. */
export function usePlanRefresh(): void {
  const appState = useAppState();
  const refreshDate = useAppStore('usage', (state) => state.refreshDate);
  const refreshEntitlement = useAppStore('entitlement', (state) => state.refreshEntitlement);

  useEffect(() => {
    // Read again, because the state can change between the first render and this effect.
    if (AppState.currentState !== 'active') return;
    refreshDate();
    void refreshEntitlement();
  }, [appState, refreshDate, refreshEntitlement]);
}
