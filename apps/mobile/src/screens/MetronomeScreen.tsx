import { ScrollView, StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/layout/TabScreen';
import { ClickOptionsButton } from '@/components/metronome/ClickOptionsButton';
import { getMetronomeLayout } from '@/components/metronome/metronomeLayout';
import { StartStopButton } from '@/components/metronome/StartStopButton';
import { TapButton } from '@/components/metronome/TapButton';
import { TempoCard } from '@/components/metronome/TempoCard';
import { PresetRow } from '@/components/presets/PresetRow';
import { SavePresetButton } from '@/components/presets/SavePresetButton';
import { CappedFontScale } from '@/components/ui/Text';
import { TransportBar } from '@/components/ui/TransportBar';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/tokens';

export function MetronomeScreen() {
  const [bodySize, handleBodyLayout] = useLayoutSize();
  const layout = bodySize && getMetronomeLayout(bodySize.height);

  return (
    <TabScreen title="Metronome" headerAction={<SavePresetButton />}>
      <View onLayout={handleBodyLayout} style={styles.body}>
        {layout && (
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
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
});
