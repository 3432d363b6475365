import { createLimiterCurve, getFadeGain, SLEEP_FADE_SECONDS } from '@tactwell/core/mixer';
import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';

/** How long the volume takes to return when a fade in progress is cancelled. */
const RESTORE_SECONDS = 0.25;

export interface MasterBus {
  input: AudioNode;
  /** Returns the audio time at which the fade reaches silence. */
  getEndTime(): number;
  setEndTime(time: number): void;
}

/** The limiter and the sleep fade, through which all layers of one playback pass. */
export function createMasterBus(context: BaseAudioContext, initialEndTime: number): MasterBus {
  const limiter = context.createWaveShaper();
  const fadeNode = context.createGain();
  const { gain } = fadeNode;
  limiter.curve = createLimiterCurve();
  limiter.connect(fadeNode);
  fadeNode.connect(context.destination);
  let endTime = initialEndTime;

  function setEndTime(time: number): void {
    const now = context.currentTime;
    // cancelScheduledValues() would make a ramp in progress jump back to its start value.
    gain.cancelAndHoldAtTime(now);
    gain.setValueAtTime(getFadeGain(endTime - now), now);
    endTime = time;

    const restoredTime = now + RESTORE_SECONDS;
    for (const rampEndTime of [restoredTime, endTime - SLEEP_FADE_SECONDS, endTime]) {
      if (rampEndTime < restoredTime) continue;
      gain.linearRampToValueAtTime(getFadeGain(endTime - rampEndTime), rampEndTime);
    }
  }

  setEndTime(initialEndTime);
  return { input: limiter, getEndTime: () => endTime, setEndTime };
}
