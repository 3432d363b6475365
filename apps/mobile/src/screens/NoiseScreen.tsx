import { ScrollView, StyleSheet } from 'react-native';
import { MeasuredBody } from '@/components/layout/MeasuredBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { PlayMixButton } from '@/components/mixer/PlayMixButton';
import { SavedMixList } from '@/components/mixer/SavedMixList';
import { SaveMixButton } from '@/components/mixer/SaveMixButton';
import { SleepTimerButton } from '@/components/mixer/SleepTimerButton';
import { SoundGrid } from '@/components/mixer/SoundGrid';
import { TransportBar } from '@/components/ui/TransportBar';
import { spacing } from '@/theme/tokens';

export function NoiseScreen() {
  return (
    <TabScreen title="Noise" headerAction={<SaveMixButton />}>
      <MeasuredBody>
        {(heightClass) => (
          <>
            <ScrollView contentContainerStyle={styles.content}>
              <SoundGrid />
              <SavedMixList />
            </ScrollView>
            <TransportBar
              isCompact={heightClass === 'compact'}
              secondaryButton={SleepTimerButton}
              primaryButton={PlayMixButton}
            />
          </>
        )}
      </MeasuredBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.block, paddingTop: spacing.xs, paddingHorizontal: spacing.page },
});
