import { useRef, useState } from 'react';
import { useCurrentOverlay } from './OverlayContext';

/**
 * `submitAction` runs `action` and closes the overlay if it resolves with true. Until
 * `action` fails, further calls are ignored, so a double tap runs it once.
 */
export function useOverlaySubmit() {
  const { closeOverlay } = useCurrentOverlay();
  // A ref, because the second tap can arrive before a state change has rendered.
  const isSubmitted = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function submitAction(action: () => Promise<boolean>): void {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    setIsSubmitting(true);
    void action().then((hasSucceeded) => {
      isSubmitted.current = hasSucceeded;
      setIsSubmitting(false);
      if (hasSucceeded) closeOverlay();
    });
  }

  return { submitAction, isSubmitting };
}
