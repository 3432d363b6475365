import { z } from 'zod';
import { defineListRecord } from '../records/index.ts';
import { timestampSchema } from '../time/index.ts';

const songSchema = z.object({
  id: z.string().min(1),
  source: z.enum(['scanned', 'imported']),
  /** The media library's id of a scanned song. */
  assetId: z.string().optional(),
  /** The digest of an imported file's bytes. */
  contentHash: z.string().optional(),
  /** For an imported song, a path relative to app storage, which moves when the app is updated. */
  fileUri: z.string(),
  title: z.string(),
  artist: z.string(),
  album: z.string().optional(),
  durationMs: z.int().min(0),
  /** Relative like `fileUri`. The media library supplies a scanned song's artwork on demand. */
  artworkUri: z.string().optional(),
  addedAt: timestampSchema,
  /** False from a failed attempt to play the song until it next plays. */
  isAvailable: z.boolean(),
});

export type Song = z.infer<typeof songSchema>;

export const songsRecord = defineListRecord({
  key: 'songs',
  label: 'song library',
  schema: songSchema,
});

/** Keeps a stored value under 1 MB even if every tag has the maximum length. */
export const SONGS_PER_CHUNK = 200;

/** The ids of the songs whose files are being imported or deleted. */
export const pendingSongIdsRecord = defineListRecord({
  key: 'pendingSongIds',
  label: songsRecord.label,
  schema: z.uuid(),
});
