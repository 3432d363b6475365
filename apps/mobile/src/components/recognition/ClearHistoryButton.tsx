import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';

export function ClearHistoryButton() {
  const clearMatches = useAppStore('history', (state) => state.clearMatches);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const hasMatches = useAppStore('history', (state) => state.matches.length > 0);
  if (!hasMatches) return null;

  const dialog = (
    <ConfirmDialog
      title="Clear history?"
      message="All your matches will be deleted from this phone."
      confirmLabel="Clear all"
      onConfirm={clearMatches}
    />
  );
  return <Button label="Clear all" variant="text" onPress={() => openOverlay(dialog)} />;
}
