import { useKeyboard } from '@react-native-community/hooks';
import { parseTimerMinutes, TIMER_MINUTE_OPTIONS } from '@tactwell/core/mixer';
import { useState } from 'react';
import { View } from 'react-native';
import { useCurrentOverlay } from '@/components/overlay/OverlayContext';
import { Sheet } from '@/components/overlay/Sheet';
import { RadioRow } from '@/components/ui/RadioRow';
import { useAppStore } from '@/hooks/useAppStore';
import { CustomTimerForm } from './CustomTimerForm';
import { SleepTimerStatus } from './SleepTimerStatus';

const FIXED_OPTIONS = [null, ...TIMER_MINUTE_OPTIONS];

function formatOption(minutes: number | null): string {
  return minutes === null ? 'Off' : `${minutes} min`;
}

export function SleepTimerSheet() {
  const activeMinutes = useAppStore('sleepTimer', (state) => state.timer?.durationMinutes ?? null);
  const setTimer = useAppStore('sleepTimer', (state) => state.setTimer);
  const { closeOverlay } = useCurrentOverlay();
  const { keyboardShown } = useKeyboard();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [input, setInput] = useState('');
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);

  const customMinutes = parseTimerMinutes(input);
  const isCustomActive = !FIXED_OPTIONS.includes(activeMinutes);
  // Above a keyboard there is room only for the form.
  const visibleOptions = keyboardShown ? [] : FIXED_OPTIONS;

  function selectDuration(minutes: number | null) {
    setTimer(minutes);
    closeOverlay();
  }

  function submitForm() {
    setHasTriedToSubmit(true);
    if (customMinutes !== null) selectDuration(customMinutes);
  }

  return (
    <Sheet title="Sleep timer" onDone={input === '' ? closeOverlay : submitForm}>
      <SleepTimerStatus />
      <View role="radiogroup" aria-label="Duration">
        {visibleOptions.map((minutes) => (
          <RadioRow
            key={formatOption(minutes)}
            label={formatOption(minutes)}
            checked={!isFormOpen && minutes === activeMinutes}
            onPress={() => selectDuration(minutes)}
          />
        ))}
        <RadioRow
          label="Custom"
          value={isCustomActive ? formatOption(activeMinutes) : undefined}
          checked={isFormOpen || isCustomActive}
          onPress={() => setIsFormOpen(true)}
        />
      </View>
      {isFormOpen && (
        <CustomTimerForm
          input={input}
          isInvalid={hasTriedToSubmit && customMinutes === null}
          onChange={setInput}
          onSubmit={submitForm}
        />
      )}
    </Sheet>
  );
}
