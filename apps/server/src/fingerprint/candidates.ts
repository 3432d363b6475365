import { groupBy } from '../groupBy.ts';
import type { Landmark } from './landmarks.ts';
import { decodePosting, POSTING_BYTES } from './postings.ts';

export interface Candidate {
  trackId: number;
  /** The frame of the track at which the recording starts. */
  offsetFrames: number;
  voteCount: number;
}

const MIN_VOTE_COUNT = 3;
const ADJACENT_OFFSET_WEIGHT = 0.5;
const MAX_CANDIDATES = 30;
const MAX_CANDIDATES_PER_TRACK = 3;

/** Returns one vote per shared hash, sorted: the posting at which the recording would start. */
function castVotes(landmarks: Landmark[], postingsByHash: Map<number, Buffer>): Float64Array {
  const votes = [];
  for (const { hash, frame } of landmarks) {
    const postings = postingsByHash.get(hash);
    if (!postings) continue;
    for (let offset = 0; offset < postings.length; offset += POSTING_BYTES) {
      votes.push(postings.readUIntBE(offset, POSTING_BYTES) - frame);
    }
  }
  return new Float64Array(votes).sort();
}

function countVotes(sortedVotes: Float64Array): Candidate[] {
  const countRun = (vote: number, startIndex: number, direction: 1 | -1) => {
    let count = 0;
    while (sortedVotes[startIndex + direction * count] === vote) count++;
    return count;
  };

  const candidates = [];
  for (let index = 0; index < sortedVotes.length;) {
    const vote = sortedVotes[index] ?? 0;
    const exactCount = countRun(vote, index, 1);
    const earlierCount = countRun(vote - 1, index - 1, -1);
    const laterCount = countRun(vote + 1, index + exactCount, 1);
    const voteCount = exactCount + ADJACENT_OFFSET_WEIGHT * (earlierCount + laterCount);

    // Of adjacent offsets only the best is a candidate, since verification tries its neighbours.
    if (voteCount >= MIN_VOTE_COUNT && exactCount > earlierCount && exactCount >= laterCount) {
      const { trackId, frame } = decodePosting(vote);
      candidates.push({ trackId, offsetFrames: frame, voteCount });
    }
    index += exactCount;
  }
  return candidates;
}

function takeMostVoted(candidates: Candidate[], count: number): Candidate[] {
  return candidates.toSorted((first, second) => second.voteCount - first.voteCount).slice(0, count);
}

/** Returns the tracks and offsets on which most of a recording's `landmarks` agree. */
export function findCandidates(landmarks: Landmark[], postingsByHash: Map<number, Buffer>) {
  const candidates = countVotes(castVotes(landmarks, postingsByHash));
  const bestOfEachTrack = [...groupBy(candidates, ({ trackId }) => trackId).values()].flatMap(
    (trackCandidates) => takeMostVoted(trackCandidates, MAX_CANDIDATES_PER_TRACK),
  );
  return takeMostVoted(bestOfEachTrack, MAX_CANDIDATES);
}
