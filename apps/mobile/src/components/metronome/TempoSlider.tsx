import { MAX_BPM, MIN_BPM } from '@tactwell/core/metronome';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';

function BpmSlider() {
  const bpm = useAppStore('metronome', (state) => state.settings.bpm);
  const adjustSettings = useAppStore('metronome', (state) => state.adjustSettings);
  const commitSettings = useAppStore('metronome', (state) => state.commitSettings);

  return (
    <Slider
      label="Tempo"
      value={bpm}
      valueText={`${bpm} beats per minute`}
      min={MIN_BPM}
      max={MAX_BPM}
      accessibilityStep={1}
      onChange={(nextBpm) => adjustSettings({ bpm: nextBpm })}
      onCommit={commitSettings}
      style={styles.slider}
    />
  );
}

export function TempoSlider() {
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="label" color="textTertiary">
        {MIN_BPM}
      </Text>
      <BpmSlider />
      <Text aria-hidden variant="label" color="textTertiary">
        {MAX_BPM}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  slider: { flex: 1 },
});
