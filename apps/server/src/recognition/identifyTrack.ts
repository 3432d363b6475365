import type { RecognizedTrack } from '@tactwell/core/api';
import { findPostings } from '../catalog/landmarkIndex.ts';
import { findCandidatePeaks } from '../catalog/peakSegments.ts';
import { findTrack } from '../catalog/tracks.ts';
import type { Database } from '../database/database.ts';
import { findCandidates } from '../fingerprint/candidates.ts';
import { getDistinctHashes } from '../fingerprint/landmarks.ts';
import { fingerprintQuery } from '../fingerprint/queryFingerprint.ts';
import { HOP_SAMPLES } from '../fingerprint/spectrogram.ts';
import { scoreCandidate } from '../fingerprint/verification.ts';

const MIN_MATCH_SCORE = 6;

/** Returns the catalog track that is heard in `samples`, or null. */
export async function identifyTrack(
  database: Database,
  samples: Float32Array,
): Promise<RecognizedTrack | null> {
  const { landmarks, evidenceMaps } = fingerprintQuery(samples);
  const postingsByHash = await findPostings(database, getDistinctHashes(landmarks));
  const candidates = findCandidates(landmarks, postingsByHash);
  const peakLists = await findCandidatePeaks(database, candidates, samples.length / HOP_SAMPLES);

  const [best] = candidates
    .map(({ trackId, offsetFrames }, index) => ({
      trackId,
      score: scoreCandidate(evidenceMaps, peakLists[index] ?? [], offsetFrames),
    }))
    .sort((first, second) => second.score - first.score);
  return best && best.score >= MIN_MATCH_SCORE ? findTrack(database, best.trackId) : null;
}
