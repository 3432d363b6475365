import { SOUND_NAMES, type SoundId } from '@tactwell/core/mixer';
import { View } from 'react-native';
import { formatVolume } from '@/components/ui/formatVolume';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { VolumeSlider } from '@/components/ui/VolumeSlider';
import { useAppStore } from '@/hooks/useAppStore';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { SOUND_ICONS } from './soundIcons';

export function SoundTile({ soundId }: { soundId: SoundId }) {
  const styles = useStyles();
  const { isOn, volume } = useAppStore('mixer', (state) => state.channels[soundId]);
  const changeChannel = useAppStore('mixer', (state) => state.changeChannel);
  const name = SOUND_NAMES[soundId];

  return (
    <Tile selected={isOn} style={styles.tile}>
      <Touchable
        accessibilityRole="switch"
        aria-label={name}
        aria-checked={isOn}
        onPress={() => changeChannel(soundId, { isOn: !isOn })}
        style={styles.toggle}
      >
        <View style={[styles.disc, isOn && styles.activeDisc]}>
          <Icon icon={SOUND_ICONS[soundId]} color={isOn ? 'onAccentFill' : 'textSecondary'} />
        </View>
        <View style={styles.labels}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textSecondary" tabular>
            {isOn ? formatVolume(volume) : 'Off'}
          </Text>
        </View>
      </Touchable>
      <VolumeSlider
        label={`${name} volume`}
        volume={volume}
        thumbSize={20}
        inactive={!isOn}
        onChange={(nextVolume) => changeChannel(soundId, { volume: nextVolume })}
        style={styles.slider}
      />
    </Tile>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, flexBasis: '40%' },
  toggle: {
    flexGrow: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  disc: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.containerOnSurface,
  },
  activeDisc: { backgroundColor: colors.accentFill },
  labels: { flex: 1 },
  slider: { marginHorizontal: spacing.md },
}));
