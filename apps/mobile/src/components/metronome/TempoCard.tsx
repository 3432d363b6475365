import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/tokens';
import { BeatIndicator } from './BeatIndicator';
import type { MetronomeLayout } from './metronomeLayout';
import { TempoReadout } from './TempoReadout';
import { TempoSlider } from './TempoSlider';

export function TempoCard({ layout }: { layout: MetronomeLayout }) {
  return (
    <Card style={[styles.card, layout.isCompact ? styles.compact : styles.regular]}>
      <BeatIndicator layout={layout} />
      <TempoReadout layout={layout} />
      <TempoSlider />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compact: { padding: spacing.lg, paddingBottom: 0 },
  regular: { marginTop: spacing.xs, padding: spacing.card, paddingBottom: spacing.lg },
});
