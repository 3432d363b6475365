import { useEffect } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { selectIsRunning } from '@/stores/recognition/recognitionStore';

/** Keeps the microphone off while the screen is covered, locked, in the background or unmounted. */
export function useStopListeningWhenHidden(): void {
  const isVisible = useIsScreenVisible();
  const isRunning = useAppStore('recognition', selectIsRunning);
  const stopListening = useAppStore('recognition', (state) => state.stopListening);

  useEffect(() => {
    if (isRunning && !isVisible) stopListening();
  }, [isRunning, isVisible, stopListening]);

  useEffect(() => stopListening, [stopListening]);
}
