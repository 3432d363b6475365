import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useCurrentOverlay } from '@/components/overlay/OverlayContext';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppStore } from '@/hooks/useAppStore';

export function ScanPermissionSheet() {
  const openSystemSettings = useAppStore('system', (state) => state.openSystemSettings);
  const { closeOverlay } = useCurrentOverlay();

  function handleOpenSettings() {
    closeOverlay();
    openSystemSettings();
  }

  return (
    <Sheet title="Scan device">
      <EmptyState
        icon={FolderLock}
        title="Music access is off"
        message="Tactwell needs it to find your songs. Allow it in settings, then scan again."
      >
        <Button label="Open settings" variant="primary" size="large" onPress={handleOpenSettings} />
      </EmptyState>
    </Sheet>
  );
}
