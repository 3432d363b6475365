import type { RecognizedTrack } from '@tactwell/core/api';
import { findPostings } from '../catalog/landmarkIndex.ts';
import { findCandidatePeaks } from '../catalog/peakSegments.ts';
import { findTrack } from '../catalog/tracks.ts';
import type { Database } from '../database/database.ts';
import { findCandidates } from '../fingerprint/candidates.ts';
import { getDistinctHashes } from '../fingerprint/landmarks.ts';
import {
  fingerprintQuery,
  refineQueryFingerprint,
  type QueryFingerprint,
} from '../fingerprint/queryFingerprint.ts';
import { CONCLUSIVE_SCORE, verifyCandidate } from '../fingerprint/verification.ts';

async function findBestMatch(database: Database, { landmarks, evidenceMap }: QueryFingerprint) {
  const postingsByHash = await findPostings(database, getDistinctHashes(landmarks));
  const candidates = findCandidates(landmarks, postingsByHash);
  const peakLists = await findCandidatePeaks(database, candidates, evidenceMap.length);

  return candidates
    .map(({ trackId, offsetFrames }, index) => ({
      trackId,
      ...verifyCandidate(evidenceMap, peakLists[index] ?? [], offsetFrames),
    }))
    .sort((first, second) => second.score - first.score)
    .find(({ isMatch }) => isMatch);
}

/** Returns the catalog track that is heard in `samples`, or null. */
export async function identifyTrack(
  database: Database,
  samples: Float32Array,
): Promise<RecognizedTrack | null> {
  const fingerprint = fingerprintQuery(samples);
  let match = await findBestMatch(database, fingerprint);
  // Refining nearly doubles the work, and a clear recording does not need it.
  if (!match || match.score < CONCLUSIVE_SCORE) {
    match = (await findBestMatch(database, refineQueryFingerprint(fingerprint, samples))) ?? match;
  }
  return match ? findTrack(database, match.trackId) : null;
}
