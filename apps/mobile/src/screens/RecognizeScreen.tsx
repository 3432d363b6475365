import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/layout/TabScreen';
import { ListenButton } from '@/components/recognition/ListenButton';
import { ListeningStatus } from '@/components/recognition/ListeningStatus';
import { ModeSwitch } from '@/components/recognition/ModeSwitch';
import { OpenHistoryButton } from '@/components/recognition/OpenHistoryButton';
import { ResultCard } from '@/components/recognition/ResultCard';
import { useStopListeningWhenHidden } from '@/components/recognition/useStopListeningWhenHidden';
import { useAppStore } from '@/hooks/useAppStore';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { sizes, spacing } from '@/theme/tokens';

export function RecognizeScreen() {
  const scrollView = useRef<ScrollView>(null);
  const [bodySize, handleBodyLayout] = useLayoutSize();
  const result = useAppStore('recognition', (state) => state.result);
  const scrollToResult = useCallback(() => scrollView.current?.scrollToEnd(), []);
  useStopListeningWhenHidden();

  return (
    <TabScreen title="Recognize" headerAction={<OpenHistoryButton />}>
      <View onLayout={handleBodyLayout} style={styles.body}>
        {bodySize && (
          <ScrollView
            ref={scrollView}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <ModeSwitch />
            <View style={styles.listener}>
              <ListenButton isCompact={bodySize.height < sizes.minRegularBodyHeight} />
              <ListeningStatus />
            </View>
            {result && <ResultCard result={result} onChange={scrollToResult} />}
          </ScrollView>
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.block,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.block,
  },
  listener: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.block },
});
