import { clamp } from '../math/index.ts';
import { MINUTE_MS } from '../time/index.ts';

export const MIN_TIMER_MINUTES = 1;
export const MAX_TIMER_MINUTES = 240;
export const TIMER_MINUTE_OPTIONS: readonly number[] = [15, 30, 60, 90];
export const SLEEP_FADE_SECONDS = 30;

/** An Arabic or Persian number pad has only these digits. The low four bits are the value. */
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export interface SleepTimer {
  durationMinutes: number;
  endsAt: Date;
}

export function createSleepTimer(durationMinutes: number, now: Date): SleepTimer {
  return { durationMinutes, endsAt: new Date(now.getTime() + durationMinutes * MINUTE_MS) };
}

export function getRemainingSeconds({ endsAt }: SleepTimer, now: Date): number {
  return Math.max(endsAt.getTime() - now.getTime(), 0) / 1000;
}

/** Returns the master volume with `remainingSeconds` left on the timer. */
export function getFadeGain(remainingSeconds: number): number {
  return clamp(remainingSeconds / SLEEP_FADE_SECONDS, 0, 1);
}

/** Returns the typed duration, or null unless it is a whole number of minutes within the limits. */
export function parseTimerMinutes(input: string): number | null {
  const digits = input
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
  if (!/^\d+$/.test(digits)) return null;

  const minutes = Number(digits);
  return minutes >= MIN_TIMER_MINUTES && minutes <= MAX_TIMER_MINUTES ? minutes : null;
}
