import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still there."
      >
        <Button label="Try again" variant="primary" size="large" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Confines a render error to one screen. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
