import { readFileSync } from 'node:fs';
import path from 'node:path';
import { UNKNOWN_ARTIST, type SongTags } from '@tactwell/core/tags';

const SAMPLES_DIRECTORY = path.join(import.meta.dirname, 'samples');
const DURATION_TOLERANCE_MS = 100;

export interface Sample {
  file: string;
  outcome: 'imported' | 'skipped';
  title: string | null;
  artist: string | null;
  /** The length of the audio that FFmpeg decodes. */
  durationMs: number | null;
  hasArtwork: boolean;
  form: string;
}

/** What the tag reader returned, or null if it rejected the file. */
export type SampleResult = { tags: SongTags; durationMs: number; artwork?: unknown } | null;

export function readSample(fileName: string): Buffer {
  return readFileSync(path.join(SAMPLES_DIRECTORY, fileName));
}

export const SAMPLES = JSON.parse(readSample('expected.json').toString()) as Sample[];

export function matchesSample(result: SampleResult, sample: Sample): boolean {
  if (!result) return sample.outcome === 'skipped';
  return (
    result.tags.title === sample.title?.normalize('NFC') &&
    result.tags.artist === (sample.artist ?? UNKNOWN_ARTIST) &&
    Math.abs(result.durationMs - (sample.durationMs ?? NaN)) <= DURATION_TOLERANCE_MS &&
    Boolean(result.artwork) === sample.hasArtwork
  );
}
