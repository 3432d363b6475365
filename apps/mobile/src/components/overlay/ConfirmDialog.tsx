import { Text } from '@/components/ui/Text';
import { Dialog } from './Dialog';
import { useOverlaySubmit } from './useOverlaySubmit';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Resolves with whether it succeeded. The dialog stays open if not. */
  onConfirm: () => Promise<boolean>;
}

/** Asks before a destructive action. */
export function ConfirmDialog({ message, onConfirm, ...props }: ConfirmDialogProps) {
  const { submitAction, isSubmitting } = useOverlaySubmit();
  return (
    <Dialog destructive loading={isSubmitting} onConfirm={() => submitAction(onConfirm)} {...props}>
      <Text color="textSecondary">{message}</Text>
    </Dialog>
  );
}
