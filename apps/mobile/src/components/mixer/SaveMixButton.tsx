import { listLayers, MAX_MIX_NAME_LENGTH } from '@tactwell/core/mixer';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { NameDialog } from '@/components/overlay/NameDialog';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';

export function SaveMixButton() {
  const channels = useAppStore('mixer', (state) => state.channels);
  const saveMix = useAppStore('savedMixes', (state) => state.saveMix);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const showError = useAppStore('toast', (state) => state.showError);

  function handlePress() {
    const layers = listLayers(channels);
    if (layers.length === 0) {
      showError('Turn on at least one sound to save a mix');
      return;
    }

    openOverlay(
      <NameDialog
        title="New mix"
        maxLength={MAX_MIX_NAME_LENGTH}
        onSave={(name) => saveMix(name, layers)}
      />,
    );
  }

  return (
    <Button
      label="Save mix"
      variant="outlined"
      size="small"
      icon={BookmarkPlus}
      onPress={handlePress}
    />
  );
}
