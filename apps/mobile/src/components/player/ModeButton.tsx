import type { PlaybackMode } from '@tactwell/core/playback';
import type { LucideIcon } from 'lucide-react-native';
import ListMusic from 'lucide-react-native/icons/list-music';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';

const MODE_APPEARANCES: Record<PlaybackMode, { label: string; icon: LucideIcon }> = {
  sequential: { label: 'Sequential', icon: ListMusic },
  repeatOne: { label: 'Repeat one', icon: RepeatOne },
  shuffle: { label: 'Shuffle', icon: Shuffle },
};

export function ModeButton() {
  const mode = useAppStore('player', (state) => state.queue.mode);
  const cycleMode = useAppStore('player', (state) => state.cycleMode);
  const { label, icon } = MODE_APPEARANCES[mode];
  return (
    <Button
      label={label}
      icon={icon}
      aria-label={`Playback mode: ${label}`}
      onPress={cycleMode}
      style={styles.button}
    />
  );
}

// One width for all three labels, so that the button does not resize under the finger.
const styles = StyleSheet.create({ button: { alignSelf: 'center', minWidth: 148 } });
