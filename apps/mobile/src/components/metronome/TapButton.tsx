import { appendTap, calculateTapBpm, TAP_TIMEOUT_MS } from '@tactwell/core/metronome';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { TransportButtonProps } from '@/components/ui/TransportBar';
import { useAppStore } from '@/hooks/useAppStore';

export function TapButton({ size }: TransportButtonProps) {
  const changeSettings = useAppStore('metronome', (state) => state.changeSettings);
  const tapTimesMs = useRef<number[]>([]);
  const isPressCounted = useRef(false);
  const [isAwaitingSecondTap, setIsAwaitingSecondTap] = useState(false);

  useEffect(() => {
    if (!isAwaitingSecondTap) return;
    const timer = setTimeout(() => setIsAwaitingSecondTap(false), TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingSecondTap]);

  function registerTap(event: GestureResponderEvent) {
    // A touch carries the time at which the screen sensed it, however busy JavaScript was.
    // Key and screen reader events carry only the time of their dispatch.
    const timeMs = event.nativeEvent.timestamp || event.timeStamp;
    tapTimesMs.current = appendTap(tapTimesMs.current, timeMs);

    const bpm = calculateTapBpm(tapTimesMs.current);
    setIsAwaitingSecondTap(bpm === null);
    if (bpm !== null) changeSettings({ bpm });
  }

  function handlePressIn(event: GestureResponderEvent) {
    isPressCounted.current = true;
    registerTap(event);
  }

  // TalkBack activates a button without a touch-down.
  function handlePress(event: GestureResponderEvent) {
    if (!isPressCounted.current) registerTap(event);
    isPressCounted.current = false;
  }

  return (
    <Button
      label={isAwaitingSecondTap ? 'Tap again' : 'Tap'}
      aria-label="Tap"
      accessibilityHint="Tap repeatedly to set the tempo"
      icon={Pointer}
      size={size}
      singleLine
      touchSoundDisabled
      onPressIn={handlePressIn}
      onPress={handlePress}
    />
  );
}
