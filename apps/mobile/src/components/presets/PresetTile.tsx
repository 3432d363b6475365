import { formatTimeSignature } from '@tactwell/core/metronome';
import type { Preset, PresetSlot } from '@tactwell/core/presets';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { PresetSheet } from './PresetSheet';
import { SavePresetDialog } from './SavePresetDialog';
import { usePresetStatus } from './usePresetStatus';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Rename or delete' }];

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
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openSheet}
      onPress={isLoaded ? openSheet : () => loadPreset(preset)}
      onLongPress={openSheet}
      style={styles.slot}
    >
      <View
        style={[styles.tile, styles.saved, isLoaded && styles.loaded, isEdited && styles.edited]}
      >
        <Text variant="sectionTitle" color={isLoaded ? 'accent' : 'textPrimary'} tabular>
          {settings.bpm}
        </Text>
        <Text variant="label" color={isLoaded ? 'accent' : 'textSecondary'} numberOfLines={1}>
          {name}
        </Text>
        {isEdited && <View style={styles.editedDot} />}
      </View>
    </Touchable>
  );
}

export function EmptySlot({ slot }: { slot: PresetSlot }) {
  const styles = useStyles();
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  return (
    <Touchable
      testID={`preset-${slot}`}
      aria-label={`Empty slot ${slot}`}
      accessibilityHint="Saves the current settings as a preset"
      onPress={() => openOverlay(<SavePresetDialog slot={slot} />)}
      style={styles.slot}
    >
      <View style={[styles.tile, styles.empty]}>
        <Icon icon={Plus} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          Empty
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  saved: { borderColor: colors.divider, backgroundColor: colors.surface },
  loaded: {
    borderWidth: 2,
    borderColor: colors.accentStroke,
    backgroundColor: colors.accentContainer,
  },
  edited: { backgroundColor: colors.surface },
  editedDot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accentStroke,
  },
}));
