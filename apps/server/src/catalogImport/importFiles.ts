import { pMapIterable } from 'p-map';
import { hasTrack, insertTracks, updateTrackDetails, type NewTrack } from '../catalog/tracks.ts';
import type { Database } from '../database/database.ts';
import { getErrorMessage } from '../errors.ts';
import type { TrackFingerprint } from '../fingerprint/trackFingerprint.ts';
import { computeFileSha256 } from '../sha256.ts';
import { createWorkerPool } from '../workers/createWorkerPool.ts';
import type { DetailOverrides } from './catalogCsv.ts';
import { readTrackDetails } from './readTrackDetails.ts';

export interface ImportFile {
  path: string;
  overrides?: DetailOverrides;
}

export interface ImportOptions {
  workerCount: number;
  onFileProcessed: () => void;
  onFileSkipped: (path: string, reason: string) => void;
}

/** Tracks per transaction. An interrupted import loses at most this much work. */
const BATCH_SIZE = 16;

/** Adds the files that the catalog lacks, and applies `overrides` to those that it has. */
export async function importFiles(database: Database, files: ImportFile[], options: ImportOptions) {
  const counts = { added: 0, updated: 0, skipped: 0 };
  const workerPool = createWorkerPool<string, TrackFingerprint>(
    new URL('fingerprintWorker.ts', import.meta.url),
    options.workerCount,
  );

  /** Returns null if the file adds no track. Unlike a bad file, a database failure throws. */
  async function prepareTrack({ path, overrides }: ImportFile): Promise<NewTrack | null> {
    const skipFile = (error: unknown) => {
      counts.skipped++;
      options.onFileSkipped(path, getErrorMessage(error));
      return null;
    };

    const contentHash = await computeFileSha256(path).catch(skipFile);
    if (!contentHash) return null;
    const details = await readTrackDetails(path, overrides);

    if (await hasTrack(database, contentHash)) {
      if (overrides && (await updateTrackDetails(database, contentHash, details))) counts.updated++;
      return null;
    }
    const fingerprint = await workerPool.run(path).catch(skipFile);
    return fingerprint && { contentHash, details, fingerprint };
  }

  try {
    const batch = [];
    const concurrency = options.workerCount + 1;
    const backpressure = concurrency + BATCH_SIZE;
    for await (const track of pMapIterable(files, prepareTrack, { concurrency, backpressure })) {
      if (track) batch.push(track);
      if (batch.length === BATCH_SIZE)
        counts.added += await insertTracks(database, batch.splice(0));
      options.onFileProcessed();
    }
    counts.added += await insertTracks(database, batch);
    return { ...counts, unchanged: files.length - counts.added - counts.updated - counts.skipped };
  } finally {
    await workerPool.destroy();
  }
}
