import type { BeatPosition } from '@tactwell/core/metronome';
import { useEffect, useState } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Polls the audio clock on each display frame and re-renders the caller once per beat. */
export function useBeatPosition(): BeatPosition | null {
  const isPlaying = useAppStore('metronome', (state) => state.status === 'playing');
  const getBeatPosition = useAppStore('metronome', (state) => state.getBeatPosition);
  const isPolling = useIsScreenVisible() && isPlaying;
  const [position, setPosition] = useState<BeatPosition | null>(null);

  useEffect(() => {
    if (!isPolling) return;

    let renderedBeatFrame: number | undefined;
    let requestId = requestAnimationFrame(function pollPosition() {
      const current = getBeatPosition();
      if (current?.frame !== renderedBeatFrame) {
        renderedBeatFrame = current?.frame;
        setPosition(current);
      }
      requestId = requestAnimationFrame(pollPosition);
    });

    return () => {
      cancelAnimationFrame(requestId);
      setPosition(null);
    };
  }, [isPolling, getBeatPosition]);

  return position;
}
