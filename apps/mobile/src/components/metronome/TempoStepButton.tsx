import { MAX_BPM, MIN_BPM } from '@tactwell/core/metronome';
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
  const isAtLimit = useAppStore('metronome', (state) => state.settings.bpm === bpmLimit);
  const stepTempo = useAppStore('metronome', (state) => state.stepTempo);
  const commitSettings = useAppStore('metronome', (state) => state.commitSettings);
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => () => clearInterval(repeatTimer.current), []);

  const repeatStep = useLatestCallback(() => {
    // A button that becomes disabled during a hold may get no press-out event.
    if (isAtLimit) stopRepeating();
    else stepTempo(bpmStep);
  });

  function stepOnce() {
    stepTempo(bpmStep);
    commitSettings();
  }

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
      disabled={isAtLimit}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={stepOnce}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
    />
  );
}
