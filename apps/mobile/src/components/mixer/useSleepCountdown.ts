import { formatDuration } from '@tactwell/core/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '@/hooks/useAppStore';

const POLL_INTERVAL_MS = 200;

/** Returns the sleep timer's remaining time as text, or null. It re-renders once a second. */
export function useSleepCountdown({ isVisible }: { isVisible: boolean }): string | null {
  const timer = useAppStore('sleepTimer', (state) => state.timer);
  const getRemainingSeconds = useAppStore('sleepTimer', (state) => state.getRemainingSeconds);
  const isPolling = isVisible && timer !== null;

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const interval = isPolling ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isPolling],
  );

  const seconds = useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getRemainingSeconds() ?? 0),
  );
  return seconds > 0 ? formatDuration(seconds * 1000) : null;
}
