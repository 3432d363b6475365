import { formatTimeSignature } from '@tactwell/core/metronome';
import type { Preset } from '@tactwell/core/presets';
import { View } from 'react-native';
import { getLongPressMenuProps } from '@/components/ui/getLongPressMenuProps';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { PresetSheet } from './PresetSheet';
import { slotStyles } from './slotStyles';
import { usePresetStatus } from './usePresetStatus';

export function PresetTile({ preset }: { preset: Preset }) {
  const styles = useStyles();
  const loadPreset = useAppStore('presets', (state) => state.loadPreset);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const { isLoaded, isEdited } = usePresetStatus(preset);
  const { name, settings, slot } = preset;

  const labelParts = [name, `${settings.bpm} beats per minute`, formatTimeSignature(settings)];
  if (isLoaded) labelParts.push(isEdited ? 'edited' : 'loaded');

  function openSheet() {
    openOverlay(<PresetSheet preset={preset} />);
  }

  return (
    <Touchable
      testID={`preset-${slot}`}
      aria-label={labelParts.join(', ')}
      onPress={isLoaded ? openSheet : () => loadPreset(preset)}
      {...getLongPressMenuProps(openSheet)}
      style={slotStyles.button}
    >
      <Tile selected={isLoaded} style={[slotStyles.tile, isEdited && styles.edited]}>
        <Text variant="sectionTitle" color={isLoaded ? 'accent' : 'textPrimary'} tabular>
          {settings.bpm}
        </Text>
        <Text variant="label" color={isLoaded ? 'accent' : 'textSecondary'} numberOfLines={1}>
          {name}
        </Text>
        {isEdited && <View style={styles.editedDot} />}
      </Tile>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  edited: { backgroundColor: colors.surface },
  editedDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentStroke,
  },
}));
