import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import type { TrackDetails } from '@tactwell/core/api';
import { cleanTags } from '@tactwell/core/tags';
import { parseBlob, parseFile } from 'music-metadata';
import type { DetailOverrides } from './catalogCsv.ts';

/** Returns the file's tags, each replaced by its entry in `overrides` if it has one. */
export async function readTrackDetails(
  path: string,
  overrides: DetailOverrides = {},
): Promise<TrackDetails> {
  // parseBlob goes by content, which is right for a misnamed file. parseFile goes by extension,
  // which is right for a padded MP3. Unreadable tags are no reason to skip readable audio.
  const metadata = await parseBlob(await openAsBlob(path), { skipCovers: true })
    .catch(() => parseFile(path, { skipCovers: true }))
    .catch(() => null);

  const { appleMusic, shazam, youtube, ...details } = overrides;
  return {
    ...cleanTags(metadata?.common ?? {}, basename(path)),
    ...details,
    links: { appleMusic, shazam, youtube },
  };
}
