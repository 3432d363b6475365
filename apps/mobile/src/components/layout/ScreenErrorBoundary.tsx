import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface ErrorScreenProps {
  /** Adds a back button, for a screen that covers the tab bar. */
  onBack?: () => void;
}

function ErrorScreen({ onBack }: ErrorScreenProps) {
  const { resetBoundary } = useErrorBoundary();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still there."
      >
        <Button label="Try again" variant="primary" size="large" onPress={resetBoundary} />
        {onBack && <Button label="Go back" size="large" onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}

/** Confines a render error to one screen. */
export function ScreenErrorBoundary({ onBack, children }: PropsWithChildren<ErrorScreenProps>) {
  return <ErrorBoundary fallback={<ErrorScreen onBack={onBack} />}>{children}</ErrorBoundary>;
}
