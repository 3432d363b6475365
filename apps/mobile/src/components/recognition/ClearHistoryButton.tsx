import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { useAppStore, useStores } from '@/hooks/useAppStore';

export function ClearHistoryButton() {
  const { history, overlay } = useStores();
  const hasMatches = useAppStore('history', (state) => state.matches.length > 0);
  if (!hasMatches) return null;

  const dialog = (
    <ConfirmDialog
      title="Clear history?"
      message="All your matches will be deleted from this phone."
      confirmLabel="Clear all"
      onConfirm={history.getState().clearMatches}
    />
  );
  return (
    <Button
      label="Clear all"
      variant="text"
      onPress={() => overlay.getState().openOverlay(dialog)}
    />
  );
}
