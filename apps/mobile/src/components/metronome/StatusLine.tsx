import { getTempoMarking, type BeatPosition } from '@tactwell/core/metronome';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useRemainingUses } from '@/hooks/useRemainingUses';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface StatusLineProps {
  position: BeatPosition | null;
  isCompact: boolean;
}

function describePosition(position: BeatPosition | null) {
  if (!position) return { phase: 'ready', text: 'Ready' } as const;

  const barNumber = position.barIndex + 1;
  return position.countInBarCount === null
    ? ({ phase: 'playing', text: `Bar ${barNumber}` } as const)
    : ({ phase: 'countIn', text: `Count-in ${barNumber} of ${position.countInBarCount}` } as const);
}

export function StatusLine({ position, isCompact }: StatusLineProps) {
  const styles = useStyles();
  const tempoMarking = useAppStore('metronome', (state) => getTempoMarking(state.settings.bpm));
  const isStopped = useAppStore('metronome', (state) => state.status === 'stopped');
  const remainingUses = useRemainingUses('metronome');
  const { phase, text } = describePosition(position);
  const variant = isCompact ? 'detail' : 'body';

  return (
    <View style={styles.row}>
      <View style={[styles.dot, styles[phase]]} />
      <Text
        testID="metronome-status"
        variant={variant}
        weight="semiBold"
        color={phase === 'countIn' ? 'warning' : 'textPrimary'}
        tabular
        numberOfLines={1}
        style={styles.status}
      >
        {text}
        {isStopped && remainingUses !== null && (
          <Text
            variant="detail"
            color={remainingUses === 0 ? 'warning' : 'textSecondary'}
          >{` · ${remainingUses} ${remainingUses === 1 ? 'start' : 'starts'} left today`}</Text>
        )}
      </Text>
      <Text variant={variant} color="textSecondary">
        {tempoMarking}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  ready: { backgroundColor: colors.outline },
  playing: { backgroundColor: colors.accentStroke },
  countIn: { borderWidth: 2, borderColor: colors.warning },
}));
