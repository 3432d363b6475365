import type { ListeningResult } from '@tactwell/core/recognition';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { FailureDetails } from './FailureDetails';
import { FAILURE_TEXTS } from './failureTexts';
import { MatchDetails } from './MatchDetails';

interface ResultCardProps {
  /** Called when the card appears, moves or shows something else. */
  onChange: () => void;
}

function describeResult(result: ListeningResult): string {
  return result.type === 'match'
    ? `${result.track.title} by ${result.track.artist}`
    : FAILURE_TEXTS[result.type].title;
}

export function ResultCard({ onChange }: ResultCardProps) {
  const result = useAppStore('recognition', (state) => state.result);
  const announcement = result && describeResult(result);

  useEffect(() => {
    if (announcement === null) return;
    AccessibilityInfo.announceForAccessibility(announcement);
    onChange();
  }, [announcement, onChange]);

  if (!result) return null;

  return (
    <Card testID="recognition-result" onLayout={onChange} style={styles.card}>
      {result.type === 'match' ? (
        <MatchDetails track={result.track} />
      ) : (
        <FailureDetails type={result.type} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.card },
});
