import { defineRecord } from '../records/index.ts';
import { MINUTE_MS, timestampSchema } from '../time/index.ts';

const MIN_AD_INTERVAL_MS = 5 * MINUTE_MS;

export const lastAdShownAtRecord = defineRecord({
  key: 'lastAdShownAt',
  label: 'ad history',
  schema: timestampSchema.nullable(),
  defaultValue: null,
});

interface AdConditions {
  isVip: boolean;
  /** Whether any tool is starting, sounding or listening. */
  isAudioActive: boolean;
  lastShownAt: number | null;
  now: Date;
}

export function canShowAd({ isVip, isAudioActive, lastShownAt, now }: AdConditions): boolean {
  if (isVip || isAudioActive) return false;
  // The absolute difference keeps a clock that was set back from blocking ads until it catches up.
  return lastShownAt === null || Math.abs(now.getTime() - lastShownAt) >= MIN_AD_INTERVAL_MS;
}
