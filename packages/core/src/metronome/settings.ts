import { z } from 'zod';
import { clamp } from '../math/index.ts';
import { defineRecord } from '../records/index.ts';

export const MIN_BPM = 30;
export const MAX_BPM = 300;
export const MAX_BEATS_PER_BAR = 12;
export const BEAT_UNITS = [2, 4, 8] as const;
export const SUBDIVISIONS = [1, 2, 3, 4] as const;
export const CLICK_SOUNDS = ['wood', 'beep', 'click', 'cowbell'] as const;
export const COUNT_IN_BAR_COUNTS = [0, 1, 2] as const;

export const metronomeSettingsSchema = z.object({
  /** Beats per minute, where a beat is the signature's `beatUnit`. */
  bpm: z.int().min(MIN_BPM).max(MAX_BPM),
  beatsPerBar: z.int().min(1).max(MAX_BEATS_PER_BAR),
  beatUnit: z.literal(BEAT_UNITS),
  /** Clicks per beat. */
  subdivision: z.literal(SUBDIVISIONS),
  clickSound: z.enum(CLICK_SOUNDS),
  countInBars: z.literal(COUNT_IN_BAR_COUNTS),
  volume: z.number().min(0).max(1),
});

export type MetronomeSettings = z.infer<typeof metronomeSettingsSchema>;
export type ClickSound = MetronomeSettings['clickSound'];
export type Subdivision = MetronomeSettings['subdivision'];
export type TimeSignature = Pick<MetronomeSettings, 'beatsPerBar' | 'beatUnit'>;
export type CountInBars = MetronomeSettings['countInBars'];

export const DEFAULT_METRONOME_SETTINGS: MetronomeSettings = {
  bpm: 120,
  beatsPerBar: 4,
  beatUnit: 4,
  subdivision: 1,
  clickSound: 'wood',
  countInBars: 0,
  volume: 0.8,
};

export const metronomeSettingsRecord = defineRecord({
  key: 'metronomeSettings',
  label: 'metronome settings',
  schema: metronomeSettingsSchema,
  defaultValue: DEFAULT_METRONOME_SETTINGS,
});

const PATTERN_KEYS = ['bpm', 'beatsPerBar', 'beatUnit', 'subdivision', 'clickSound'] as const;

/** The settings that determine which click falls on which frame of a bar. */
export type ClickPattern = Pick<MetronomeSettings, (typeof PATTERN_KEYS)[number]>;

export function arePatternsEqual(first: ClickPattern, second: ClickPattern): boolean {
  return PATTERN_KEYS.every((key) => first[key] === second[key]);
}

export function areSettingsEqual(first: MetronomeSettings, second: MetronomeSettings): boolean {
  return (
    arePatternsEqual(first, second) &&
    first.countInBars === second.countInBars &&
    first.volume === second.volume
  );
}

/** Returns the pattern fields of `next` that differ from `previous`. */
export function diffPatterns(previous: ClickPattern, next: ClickPattern): Partial<ClickPattern> {
  const changedKeys = PATTERN_KEYS.filter((key) => previous[key] !== next[key]);
  return Object.fromEntries(changedKeys.map((key) => [key, next[key]]));
}

export function clampBpm(bpm: number): number {
  return clamp(Math.round(bpm), MIN_BPM, MAX_BPM);
}

export function formatTimeSignature({ beatsPerBar, beatUnit }: TimeSignature): string {
  return `${beatsPerBar}/${beatUnit}`;
}
