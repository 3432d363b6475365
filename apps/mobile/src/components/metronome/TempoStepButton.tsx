import { clampBpm, MAX_BPM, MIN_BPM } from '@tactwell/core/metronome';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppStore';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

const DIRECTIONS = {
  decrease: { icon: Minus, label: 'Decrease tempo', bpmStep: -1, bpmLimit: MIN_BPM },
  increase: { icon: Plus, label: 'Increase tempo', bpmStep: 1, bpmLimit: MAX_BPM },
};

interface TempoStepButtonProps {
  direction: keyof typeof DIRECTIONS;
  size: number;
}

/** Changes the tempo by 1 BPM on a press, and repeatedly while it is held. */
export function TempoStepButton({ direction, size }: TempoStepButtonProps) {
  const { icon, label, bpmStep, bpmLimit } = DIRECTIONS[direction];
  const bpm = useAppStore('metronome', (state) => state.settings.bpm);
  const changeSettings = useAppStore('metronome', (state) => state.changeSettings);
  const adjustSettings = useAppStore('metronome', (state) => state.adjustSettings);
  const commitSettings = useAppStore('metronome', (state) => state.commitSettings);
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const nextBpm = clampBpm(bpm + bpmStep);

  useEffect(() => () => clearInterval(repeatTimer.current), []);

  const repeatStep = useLatestCallback(() => {
    adjustSettings({ bpm: nextBpm });
    if (nextBpm === bpmLimit) stopRepeating();
  });

  function startRepeating() {
    repeatTimer.current = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    repeatStep();
  }

  function stopRepeating() {
    clearInterval(repeatTimer.current);
    commitSettings();
  }

  return (
    <IconButton
      icon={icon}
      aria-label={label}
      size={size}
      backgroundColor="containerOnSurface"
      disabled={bpm === bpmLimit}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => changeSettings({ bpm: nextBpm })}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
    />
  );
}
