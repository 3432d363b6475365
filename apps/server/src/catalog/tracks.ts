import { recognizedTrackSchema, type RecognizedTrack, type TrackDetails } from '@tactwell/core/api';
import type { ClientBase } from 'pg';
import { runInTransaction, type Database } from '../database/database.ts';
import { getDistinctHashes, type Landmark } from '../fingerprint/landmarks.ts';
import type { TrackFingerprint } from '../fingerprint/trackFingerprint.ts';
import { deletePostings, insertPostings } from './landmarkIndex.ts';
import { insertPeaks } from './peakSegments.ts';

export interface NewTrack {
  contentHash: string;
  details: TrackDetails;
  fingerprint: TrackFingerprint;
}

export interface TrackSummary {
  id: number;
  title: string;
  artist: string;
  durationMs: number;
}

function getDetailValues({ title, artist, album, coverUrl, links }: TrackDetails) {
  return [title, artist, album, coverUrl, links];
}

/** Serializes writers, which would deadlock on shared index rows. Readers are not blocked. */
function changeCatalog<Result>(
  database: Database,
  runQueries: (client: ClientBase) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (client) => {
    await client.query('LOCK TABLE tracks IN SHARE ROW EXCLUSIVE MODE');
    return runQueries(client);
  });
}

/** Adds the tracks in one transaction, except those already present. Returns the number added. */
export function insertTracks(database: Database, tracks: NewTrack[]): Promise<number> {
  return changeCatalog(database, async (client) => {
    const landmarksByTrackId = new Map<number, Landmark[]>();
    for (const { contentHash, details, fingerprint } of tracks) {
      const { durationMs, landmarks, verificationPeaks } = fingerprint;
      const { rows } = await client.query<{ id: number }>(
        `INSERT INTO tracks
           (content_hash, duration_ms, landmark_hashes, title, artist, album, cover_url, links)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (content_hash) DO NOTHING
         RETURNING id`,
        [contentHash, durationMs, getDistinctHashes(landmarks), ...getDetailValues(details)],
      );
      if (!rows[0]) continue;
      await insertPeaks(client, rows[0].id, verificationPeaks);
      landmarksByTrackId.set(rows[0].id, landmarks);
    }
    await insertPostings(client, landmarksByTrackId);
    return landmarksByTrackId.size;
  });
}

/** Returns false if no track has `id`. */
export function deleteTrack(database: Database, id: string): Promise<boolean> {
  return changeCatalog(database, async (client) => {
    const { rows } = await client.query<{ id: number; hashes: number[] }>(
      'DELETE FROM tracks WHERE id::text = $1 RETURNING id, landmark_hashes AS hashes',
      [id],
    );
    if (!rows[0]) return false;
    await deletePostings(client, rows[0].id, rows[0].hashes);
    return true;
  });
}

/** Returns false if the track already had these details. */
export async function updateTrackDetails(
  database: Database,
  contentHash: string,
  details: TrackDetails,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE tracks SET (title, artist, album, cover_url, links) = ($2, $3, $4, $5, $6)
     WHERE content_hash = $1
       AND (title, artist, album, cover_url, links) IS DISTINCT FROM ($2, $3, $4, $5, $6)`,
    [contentHash, ...getDetailValues(details)],
  );
  return rowCount === 1;
}

export async function hasTrack(database: Database, contentHash: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM tracks WHERE content_hash = $1', [
    contentHash,
  ]);
  return rowCount === 1;
}

export async function findTrack(database: Database, id: number): Promise<RecognizedTrack | null> {
  const { rows } = await database.query(
    `SELECT id::text AS "providerTrackId", title, artist, album, cover_url AS "coverUrl", links
     FROM tracks WHERE id = $1`,
    [id],
  );
  return rows[0] ? recognizedTrackSchema.parse(rows[0]) : null;
}

export async function listTracks(database: Database): Promise<TrackSummary[]> {
  const { rows } = await database.query<TrackSummary>(
    'SELECT id, title, artist, duration_ms AS "durationMs" FROM tracks ORDER BY id',
  );
  return rows;
}
