import { z } from 'zod';
import { recognizedTrackSchema, type RecognizedTrack } from '../api/index.ts';
import { defineListRecord } from '../records/index.ts';
import { timestampSchema } from '../time/index.ts';

const MAX_TEXT_LENGTH = 300;
const MAX_URL_LENGTH = 2000;

/** Keeps a stored value under 1 MB even if JSON escapes every character of every field. */
export const MATCHES_PER_CHUNK = 16;

const recognitionMatchSchema = recognizedTrackSchema.extend({
  id: z.string().min(1),
  recognizedAt: timestampSchema,
});

export type RecognitionMatch = z.infer<typeof recognitionMatchSchema>;

export const historyRecord = defineListRecord({
  key: 'history',
  label: 'history',
  schema: recognitionMatchSchema,
});

function truncateText(text: string): string {
  return Array.from(text).slice(0, MAX_TEXT_LENGTH).join('').trimEnd();
}

function omitLongUrl(url: string | undefined): string | undefined {
  return url !== undefined && url.length <= MAX_URL_LENGTH ? url : undefined;
}

/** Limits the length of each field of `track`, so that a chunk of matches has a known maximum size. */
export function createMatch(
  track: RecognizedTrack,
  id: string,
  recordedAt: Date,
): RecognitionMatch {
  return {
    id,
    recognizedAt: recordedAt.getTime(),
    providerTrackId: truncateText(track.providerTrackId),
    title: truncateText(track.title),
    artist: truncateText(track.artist),
    album: track.album && truncateText(track.album),
    coverUrl: omitLongUrl(track.coverUrl),
    links: {
      appleMusic: omitLongUrl(track.links.appleMusic),
      shazam: omitLongUrl(track.links.shazam),
      youtube: omitLongUrl(track.links.youtube),
    },
  };
}
