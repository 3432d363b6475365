import { hasTrack, insertTracks } from '../../apps/server/src/catalog/tracks.ts';
import type { Database } from '../../apps/server/src/database/database.ts';
import { SAMPLE_RATE } from '../../apps/server/src/fingerprint/spectrogram.ts';
import { fingerprintTrack } from '../../apps/server/src/fingerprint/trackFingerprint.ts';
import { computeSha256 } from '../../apps/server/src/sha256.ts';
import { DEMO_TRACK_DURATION_SECONDS, DEMO_TRACKS } from '../tunes/demoTracks.ts';
import { generateTune } from '../tunes/generateTune.ts';

/** Adds those of the demo tracks that the catalog lacks. */
export async function loadDemoCatalog(database: Database): Promise<void> {
  for (const { seed, ...details } of DEMO_TRACKS) {
    const samples = generateTune({
      seed,
      durationSeconds: DEMO_TRACK_DURATION_SECONDS,
      sampleRate: SAMPLE_RATE,
    });
    const contentHash = computeSha256(samples);
    if (await hasTrack(database, contentHash)) continue;
    await insertTracks(database, [
      { contentHash, details, fingerprint: fingerprintTrack(samples) },
    ]);
  }
}
