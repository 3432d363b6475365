import { clamp } from '@tactwell/core/math';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

/** The song's progress, along the straight part of a card's bottom edge. */
export function ProgressLine({ durationMs }: { durationMs: number }) {
  const styles = useStyles();
  const positionMs = useAppStore('player', (state) => state.positionMs);
  const progress = clamp(positionMs / Math.max(durationMs, 1), 0, 1);

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', left: radii.card, right: radii.card, bottom: 0 },
  fill: { height: 2, borderRadius: radii.pill, backgroundColor: colors.accentStroke },
}));
