import { SOUND_NAMES, type SoundId } from '@tactwell/core/mixer';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatVolume, VolumeSlider } from '@/components/ui/VolumeSlider';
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
    <Card style={[styles.tile, isOn && styles.activeTile]}>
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
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding makes up for the thinner border, so that toggling moves nothing.
  tile: { flexGrow: 1, flexBasis: '40%', padding: 1, borderRadius: radii.tile },
  activeTile: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.accentStroke,
    backgroundColor: colors.accentContainer,
  },
  toggle: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  disc: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.containerOnSurface,
  },
  activeDisc: { backgroundColor: colors.accentFill },
  labels: { flex: 1 },
  slider: { marginHorizontal: spacing.sm },
}));
