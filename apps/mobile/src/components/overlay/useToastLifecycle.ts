import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppStore } from '@/hooks/useAppStore';
import { durationsMs } from '@/theme/tokens';

const VISIBLE_DURATIONS_MS = { success: 3000, error: 5000 };

/** Announces the current toast, fades it in and out, and then dismisses it. */
export function useToastLifecycle() {
  const toast = useAppStore('toast', (state) => state.toast);
  const dismissToast = useAppStore('toast', (state) => state.dismissToast);
  const opacity = useSharedValue(0);

  useEffect(() => {
    if (!toast) return;

    const fadeTo = (target: number) =>
      opacity.set(withTiming(target, { duration: durationsMs.toast }));
    const visibleMs = VISIBLE_DURATIONS_MS[toast.type];

    AccessibilityInfo.announceForAccessibility(toast.message);
    fadeTo(1);
    const fadeTimer = setTimeout(() => fadeTo(0), visibleMs);
    const dismissTimer = setTimeout(dismissToast, visibleMs + durationsMs.toast);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(dismissTimer);
    };
  }, [toast, dismissToast, opacity]);

  return { toast, opacity };
}
