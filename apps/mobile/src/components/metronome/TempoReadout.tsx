import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import type { MetronomeLayout } from './metronomeLayout';
import { TempoStepButton } from './TempoStepButton';

function BpmNumeral({ size }: { size: number }) {
  const bpm = useAppStore('metronome', (state) => state.settings.bpm);
  return (
    <Text
      testID="bpm"
      weight="semiBold"
      tabular
      allowFontScaling={false}
      style={[styles.numeral, { fontSize: size, lineHeight: size }]}
    >
      {bpm}
    </Text>
  );
}

export function TempoReadout({ layout }: { layout: MetronomeLayout }) {
  const { numeralSize, stepButtonSize } = layout;

  return (
    <View style={styles.row}>
      <TempoStepButton direction="decrease" size={stepButtonSize} />
      <View accessible style={styles.readout}>
        <BpmNumeral size={numeralSize} />
        <Text variant="label" weight="semiBold" color="textTertiary" style={styles.unit}>
          BPM
        </Text>
      </View>
      <TempoStepButton direction="increase" size={stepButtonSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1, alignItems: 'center' },
  numeral: { letterSpacing: -2 },
  unit: { letterSpacing: 1.5 },
});
