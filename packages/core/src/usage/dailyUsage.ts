import { z } from 'zod';
import { defineRecord } from '../records/index.ts';
import { MINUTE_MS } from '../time/index.ts';

export const FEATURES = ['music', 'recognize', 'noise', 'metronome'] as const;
export const DAILY_USE_LIMIT = 10;

export type Feature = (typeof FEATURES)[number];

const dailyUsageSchema = z.object({
  /** The local date, as YYYY-MM-DD. */
  date: z.iso.date(),
  counts: z.record(z.enum(FEATURES), z.int().min(0)),
});

export type DailyUsage = z.infer<typeof dailyUsageSchema>;

const ZERO_COUNTS = { music: 0, recognize: 0, noise: 0, metronome: 0 };

export const dailyUsageRecord = defineRecord({
  key: 'dailyUsage',
  label: 'daily use count',
  schema: dailyUsageSchema,
  defaultValue: { date: '1970-01-01', counts: ZERO_COUNTS },
});

function formatLocalDate(now: Date): string {
  const localTimeMs = now.getTime() - now.getTimezoneOffset() * MINUTE_MS;
  return new Date(localTimeMs).toISOString().slice(0, 10);
}

/** Returns `usage` if it is for the local date of `now`. Any other date starts from zero. */
export function getUsageAt(usage: DailyUsage, now: Date): DailyUsage {
  const date = formatLocalDate(now);
  return usage.date === date ? usage : { date, counts: ZERO_COUNTS };
}

export function getRemainingUses(usage: DailyUsage, feature: Feature): number {
  return Math.max(DAILY_USE_LIMIT - usage.counts[feature], 0);
}

export function addUses(usage: DailyUsage, feature: Feature, delta: number): DailyUsage {
  const count = Math.max(usage.counts[feature] + delta, 0);
  return { ...usage, counts: { ...usage.counts, [feature]: count } };
}
