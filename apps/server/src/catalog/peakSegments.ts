import { clamp } from '@tactwell/core/math';
import type { ClientBase } from 'pg';
import type { Database } from '../database/database.ts';
import type { Candidate } from '../fingerprint/candidates.ts';
import type { Peak } from '../fingerprint/peaks.ts';
import { groupBy } from '../groupBy.ts';

/** About four seconds. */
const SEGMENT_FRAMES = 128;
const PEAK_BYTES = 5;
const STRENGTH_OFFSET = 4;
const BIN_RANGE = 1024;

function getSegmentIndex(frame: number): number {
  return Math.floor(frame / SEGMENT_FRAMES);
}

function encodePeaks(peaks: Peak[]): Buffer {
  const bytes = Buffer.alloc(peaks.length * PEAK_BYTES);
  peaks.forEach(({ frame, bin, strength }, index) => {
    bytes.writeUInt32BE(frame * BIN_RANGE + bin, index * PEAK_BYTES);
    bytes.writeInt8(clamp(Math.round(strength), -128, 127), index * PEAK_BYTES + STRENGTH_OFFSET);
  });
  return bytes;
}

function decodePeaks(bytes: Buffer): Peak[] {
  const peaks = [];
  for (let offset = 0; offset < bytes.length; offset += PEAK_BYTES) {
    const value = bytes.readUInt32BE(offset);
    peaks.push({
      frame: Math.floor(value / BIN_RANGE),
      bin: value % BIN_RANGE,
      strength: bytes.readInt8(offset + STRENGTH_OFFSET),
    });
  }
  return peaks;
}

export async function insertPeaks(client: ClientBase, trackId: number, peaks: Peak[]) {
  const segments = groupBy(peaks, ({ frame }) => getSegmentIndex(frame));
  await client.query(
    `INSERT INTO peak_segments (track_id, segment_index, peaks)
     SELECT $1, * FROM unnest($2::integer[], $3::bytea[])`,
    [trackId, [...segments.keys()], [...segments.values()].map(encodePeaks)],
  );
}

/** Returns, for each candidate, peaks of its track that cover `frameCount` frames from its offset. */
export async function findCandidatePeaks(
  database: Database,
  candidates: Candidate[],
  frameCount: number,
): Promise<Peak[][]> {
  const { rows } = await database.query<{ peaks: Buffer }>(
    `SELECT (
       SELECT coalesce(string_agg(peaks, ''), '') FROM peak_segments
       WHERE track_id = candidate.id AND segment_index BETWEEN first_index AND last_index
     ) AS peaks
     FROM unnest($1::integer[], $2::integer[], $3::integer[])
       WITH ORDINALITY AS candidate (id, first_index, last_index)
     ORDER BY ordinality`,
    [
      candidates.map(({ trackId }) => trackId),
      candidates.map(({ offsetFrames }) => getSegmentIndex(offsetFrames)),
      candidates.map(({ offsetFrames }) => getSegmentIndex(offsetFrames + frameCount)),
    ],
  );
  return rows.map(({ peaks }) => decodePeaks(peaks));
}
