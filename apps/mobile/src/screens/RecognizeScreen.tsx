import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MeasuredBody } from '@/components/layout/MeasuredBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { ListenButton } from '@/components/recognition/ListenButton';
import { ListeningStatus } from '@/components/recognition/ListeningStatus';
import { ModeSwitch } from '@/components/recognition/ModeSwitch';
import { OpenHistoryButton } from '@/components/recognition/OpenHistoryButton';
import { ResultCard } from '@/components/recognition/ResultCard';
import { useStopListeningWhenHidden } from '@/components/recognition/useStopListeningWhenHidden';
import { spacing } from '@/theme/tokens';

export function RecognizeScreen() {
  const scrollView = useRef<ScrollView>(null);
  const scrollToResult = useCallback(() => scrollView.current?.scrollToEnd(), []);
  useStopListeningWhenHidden();

  return (
    <TabScreen title="Recognize" headerAction={<OpenHistoryButton />}>
      <MeasuredBody>
        {(heightClass) => (
          <ScrollView
            ref={scrollView}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <ModeSwitch />
            <View style={styles.listenControls}>
              <ListenButton isCompact={heightClass === 'compact'} />
              <ListeningStatus />
            </View>
            <ResultCard onChange={scrollToResult} />
          </ScrollView>
        )}
      </MeasuredBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.block,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.block,
  },
  listenControls: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.block,
  },
});
