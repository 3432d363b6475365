import { ScrollView, StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/layout/TabScreen';
import { PlayMixButton } from '@/components/mixer/PlayMixButton';
import { SavedMixList } from '@/components/mixer/SavedMixList';
import { SaveMixButton } from '@/components/mixer/SaveMixButton';
import { SleepTimerButton } from '@/components/mixer/SleepTimerButton';
import { SoundGrid } from '@/components/mixer/SoundGrid';
import { TransportBar } from '@/components/ui/TransportBar';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { sizes, spacing } from '@/theme/tokens';

export function NoiseScreen() {
  const [bodySize, handleBodyLayout] = useLayoutSize();

  return (
    <TabScreen title="Noise" headerAction={<SaveMixButton />}>
      <View onLayout={handleBodyLayout} style={styles.body}>
        <ScrollView contentContainerStyle={styles.content}>
          <SoundGrid />
          <SavedMixList />
        </ScrollView>
        {bodySize && (
          <TransportBar
            isCompact={bodySize.height < sizes.minRegularBodyHeight}
            secondaryButton={SleepTimerButton}
            primaryButton={PlayMixButton}
          />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.block, paddingTop: spacing.xs, paddingHorizontal: spacing.page },
});
