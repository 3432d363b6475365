import { formatDuration } from '@tactwell/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';

const ACCESSIBILITY_STEP_SECONDS = 10;

function formatSeconds(seconds: number): string {
  return formatDuration(seconds * 1000);
}

/** A drag previews the position, and the release seeks. */
export function SeekBar({ durationMs }: { durationMs: number }) {
  const positionSeconds = useAppStore('player', (state) => Math.floor(state.positionMs / 1000));
  const seekTo = useAppStore('player', (state) => state.seekTo);
  const [draggedSeconds, setDraggedSeconds] = useState<number>();
  const totalSeconds = Math.floor(durationMs / 1000);
  const elapsedSeconds = Math.min(draggedSeconds ?? positionSeconds, totalSeconds);

  function handleCommit(seconds: number) {
    seekTo(seconds * 1000);
    setDraggedSeconds(undefined);
  }

  return (
    <View>
      <Slider
        label="Song position"
        value={elapsedSeconds}
        valueText={`${formatSeconds(elapsedSeconds)} of ${formatSeconds(totalSeconds)}`}
        min={0}
        max={totalSeconds}
        accessibilityStep={ACCESSIBILITY_STEP_SECONDS}
        onChange={setDraggedSeconds}
        onCommit={handleCommit}
      />
      <View aria-hidden style={styles.times}>
        <Text variant="caption" color="textTertiary" tabular>
          {formatSeconds(elapsedSeconds)}
        </Text>
        <Text variant="caption" color="textTertiary" tabular>
          −{formatSeconds(totalSeconds - elapsedSeconds)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.block,
  },
});
