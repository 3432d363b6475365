import type { PresetSlot } from '@tactwell/core/presets';
import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { createThemedStyles } from '@/theme/useTheme';
import { SavePresetDialog } from './SavePresetDialog';
import { slotStyles } from './slotStyles';

export function EmptySlot({ slot }: { slot: PresetSlot }) {
  const styles = useStyles();
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  return (
    <Touchable
      testID={`preset-${slot}`}
      aria-label={`Empty slot ${slot}`}
      accessibilityHint="Saves the current settings as a preset"
      onPress={() => openOverlay(<SavePresetDialog slot={slot} />)}
      style={slotStyles.button}
    >
      <Tile style={[slotStyles.tile, styles.empty]}>
        <Icon icon={Plus} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          Empty
        </Text>
      </Tile>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.background },
}));
