import { SLEEP_FADE_SECONDS } from '@tactwell/core/mixer';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useSleepCountdown } from './useSleepCountdown';

export function SleepTimerStatus() {
  const countdown = useSleepCountdown({ isVisible: true });

  return (
    <View style={styles.status}>
      {countdown !== null && (
        <Text role="timer" variant="screenTitle" color="accent" tabular>
          {countdown} left
        </Text>
      )}
      <Text variant="detail" color="textSecondary">
        The mix fades out over the last {SLEEP_FADE_SECONDS} seconds.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xxs, marginBottom: spacing.xs },
});
