import { clampBpm, MAX_BPM, MIN_BPM } from '@tactwell/core/metronome';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore, useStores } from '@/hooks/useAppStore';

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
  const { metronome } = useStores();
  const isAtLimit = useAppStore('metronome', (state) => state.settings.bpm === bpmLimit);
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => () => clearInterval(repeatTimer.current), []);

  function getNextBpm() {
    return clampBpm(metronome.getState().settings.bpm + bpmStep);
  }

  function repeatStep() {
    const bpm = getNextBpm();
    metronome.getState().adjustSettings({ bpm });
    if (bpm === bpmLimit) stopRepeating();
  }

  function startRepeating() {
    repeatTimer.current = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    repeatStep();
  }

  function stopRepeating() {
    clearInterval(repeatTimer.current);
    metronome.getState().commitSettings();
  }

  return (
    <IconButton
      icon={icon}
      aria-label={label}
      size={size}
      backgroundColor="containerOnSurface"
      disabled={isAtLimit}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => metronome.getState().changeSettings({ bpm: getNextBpm() })}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
    />
  );
}
