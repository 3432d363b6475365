import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppStore } from '@/hooks/useAppStore';

/** Removes a sheet or dialog that fails to render, so that the screen beneath it stays usable. */
export function OverlayErrorBoundary({ children }: PropsWithChildren) {
  const overlayId = useAppStore('overlay', (state) => state.queue[0]?.id);
  const removeClosedOverlay = useAppStore('overlay', (state) => state.removeClosedOverlay);
  const showError = useAppStore('toast', (state) => state.showError);

  function handleError() {
    removeClosedOverlay();
    showError('Something went wrong. Try again.');
  }

  return (
    <ErrorBoundary fallback={null} resetKeys={[overlayId]} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
