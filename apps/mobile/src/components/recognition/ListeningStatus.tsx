import { DAILY_USE_LIMIT } from '@tactwell/core/usage';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useRemainingUses } from '@/hooks/useRemainingUses';
import { selectIsRunning } from '@/stores/recognition/recognitionStore';
import { spacing } from '@/theme/tokens';

export function ListeningStatus() {
  const isRunning = useAppStore('recognition', selectIsRunning);
  const remainingUses = useRemainingUses('recognize');
  const hints = [
    isRunning && 'Tap to stop',
    remainingUses === null
      ? 'Unlimited with VIP'
      : `${remainingUses} of ${DAILY_USE_LIMIT} free uses left today`,
  ];

  return (
    <View style={styles.container}>
      <Text testID="listening-status" variant="sheetTitle" tabular style={styles.text}>
        <StatusText />
      </Text>
      <Text
        variant="detail"
        color={remainingUses === 0 ? 'warning' : 'textSecondary'}
        tabular
        style={styles.text}
      >
        {hints.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function StatusText() {
  const status = useAppStore('recognition', (state) => state.status);
  if (status === 'listening') return <ElapsedTimeText />;
  return status === 'identifying' ? 'Identifying…' : 'Tap to listen';
}

/** Counts from when it mounts. */
function ElapsedTimeText() {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startTimeMs = Date.now();
    const updateElapsed = () => setElapsedSeconds(Math.round((Date.now() - startTimeMs) / 1000));
    const timer = setInterval(updateElapsed, 1000);
    return () => clearInterval(timer);
  }, []);

  return `Listening… ${elapsedSeconds} s`;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  text: { textAlign: 'center' },
});
