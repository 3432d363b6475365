import type { ListeningResult } from '@tactwell/core/recognition';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/tokens';
import { FailureDetails } from './FailureDetails';
import { FAILURE_TEXTS } from './failureTexts';
import { MatchDetails } from './MatchDetails';

interface ResultCardProps {
  result: ListeningResult;
  /** Called when the card appears, moves or shows something else. */
  onChange: () => void;
}

export function ResultCard({ result, onChange }: ResultCardProps) {
  const announcement =
    result.type === 'match'
      ? `${result.track.title} by ${result.track.artist}`
      : FAILURE_TEXTS[result.type].title;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    onChange();
  }, [announcement, onChange]);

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
