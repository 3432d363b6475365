import { useAppState } from '@react-native-community/hooks';
import { useEffect } from 'react';
import { useAppStore } from './useAppStore';

/** Checks the local date and the subscription at launch and on each return to the app. */
export function usePlanRefresh(): void {
  // iOS can still report `inactive` during launch.
  const isForeground = useAppState() !== 'background';
  const refreshDate = useAppStore('usage', (state) => state.refreshDate);
  const refreshEntitlement = useAppStore('entitlement', (state) => state.refreshEntitlement);

  useEffect(() => {
    if (!isForeground) return;
    refreshDate();
    void refreshEntitlement();
  }, [isForeground, refreshDate, refreshEntitlement]);
}
