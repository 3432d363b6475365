import { useRef } from 'react';
import { useCurrentOverlay } from './OverlayContext';

/**
 * Returns a function that runs `action` and closes the overlay if it resolves with true. Until
 * `action` fails, further calls are ignored, so a double tap runs it once.
 */
export function useOverlaySubmit(): (action: () => Promise<boolean>) => void {
  const { closeOverlay } = useCurrentOverlay();
  const isSubmitted = useRef(false);

  return function submitAction(action) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    void action().then((hasSucceeded) => {
      isSubmitted.current = hasSucceeded;
      if (hasSucceeded) closeOverlay();
    });
  };
}
