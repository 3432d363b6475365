import { ScrollView, StyleSheet } from 'react-native';
import { MeasuredBody } from '@/components/layout/MeasuredBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { ClickOptionsButton } from '@/components/metronome/ClickOptionsButton';
import { METRONOME_LAYOUTS, type MetronomeLayout } from '@/components/metronome/metronomeLayout';
import { StartStopButton } from '@/components/metronome/StartStopButton';
import { TapButton } from '@/components/metronome/TapButton';
import { TempoCard } from '@/components/metronome/TempoCard';
import { PresetRow } from '@/components/presets/PresetRow';
import { SavePresetButton } from '@/components/presets/SavePresetButton';
import { CappedFontScale } from '@/components/ui/Text';
import { TransportBar } from '@/components/ui/TransportBar';
import { spacing } from '@/theme/tokens';

export function MetronomeScreen() {
  return (
    <TabScreen title="Metronome" headerAction={<SavePresetButton />}>
      <MeasuredBody>
        {(heightClass) => <MetronomeBody layout={METRONOME_LAYOUTS[heightClass]} />}
      </MeasuredBody>
    </TabScreen>
  );
}

function MetronomeBody({ layout }: { layout: MetronomeLayout }) {
  return (
    <CappedFontScale>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { gap: layout.blockGap }]}
      >
        <TempoCard layout={layout} />
        <ClickOptionsButton isCompact={layout.isCompact} />
        <PresetRow isCompact={layout.isCompact} />
      </ScrollView>
      <TransportBar
        isCompact={layout.isCompact}
        secondaryButton={TapButton}
        primaryButton={StartStopButton}
      />
    </CappedFontScale>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
});
