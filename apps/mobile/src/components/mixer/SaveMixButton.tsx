import { listLayers, MAX_MIX_NAME_LENGTH } from '@tactwell/core/mixer';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { NameDialog } from '@/components/overlay/NameDialog';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/hooks/useAppStore';

export function SaveMixButton() {
  const { mixer, savedMixes, overlay, toast } = useStores();

  function handlePress() {
    const layers = listLayers(mixer.getState().channels);
    if (layers.length === 0) {
      toast.getState().showError('Turn on at least one sound to save a mix');
      return;
    }

    const saveMix = (name: string) => savedMixes.getState().saveMix(name, layers);
    const dialog = <NameDialog title="New mix" maxLength={MAX_MIX_NAME_LENGTH} onSave={saveMix} />;
    overlay.getState().openOverlay(dialog);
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
