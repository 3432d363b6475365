import { findFreeSlot, PRESET_SLOTS } from '@tactwell/core/presets';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import { SavePresetDialog } from './SavePresetDialog';

export function SavePresetButton() {
  const freeSlot = useAppStore('presets', (state) => findFreeSlot(state.presets));
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const showError = useAppStore('toast', (state) => state.showError);

  function handlePress() {
    if (freeSlot === null) showError(`Maximum ${PRESET_SLOTS.length} presets — delete one first`);
    else openOverlay(<SavePresetDialog slot={freeSlot} />);
  }

  return (
    <Button
      label="Save"
      aria-label="Save preset"
      variant="outlined"
      size="small"
      icon={BookmarkPlus}
      onPress={handlePress}
    />
  );
}
