import type { RecognitionMatch } from '@tactwell/core/recognition';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { MatchDetails } from './MatchDetails';
import { formatFullMatchTime } from './matchTime';

export function MatchSheet({ match }: { match: RecognitionMatch }) {
  return (
    <Sheet title="Match">
      <Text variant="detail" color="textSecondary" style={styles.time}>
        {formatFullMatchTime(new Date(match.recognizedAt))}
      </Text>
      <MatchDetails track={match} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: { marginBottom: spacing.block },
});
