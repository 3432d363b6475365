import type { ClientBase } from 'pg';
import type { Database } from '../database/database.ts';
import type { Landmark } from '../fingerprint/landmarks.ts';
import { encodePosting } from '../fingerprint/postings.ts';

export async function findPostings(database: Database, hashes: number[]) {
  const { rows } = await database.query<[hash: number, postings: Buffer]>({
    // Without the subquery, the planner estimates each of thousands of hashes, and may then
    // choose to scan the whole table.
    text: `SELECT hash, postings FROM landmark_index
           WHERE hash = ANY (ARRAY(SELECT unnest($1::integer[])))`,
    values: [hashes],
    rowMode: 'array',
  });
  return new Map(rows);
}

/** Takes several tracks at once, so that a row which they share is rewritten only once. */
export async function insertPostings(
  client: ClientBase,
  landmarksByTrackId: Map<number, Landmark[]>,
): Promise<void> {
  const hashes = [];
  const postings = [];
  for (const [trackId, landmarks] of landmarksByTrackId) {
    for (const { hash, frame } of landmarks) {
      hashes.push(hash);
      postings.push(encodePosting(trackId, frame));
    }
  }
  await client.query(
    `INSERT INTO landmark_index (hash, postings)
     SELECT hash, string_agg(substring(int8send(posting) FROM 3), '')
     FROM unnest($1::integer[], $2::bigint[]) AS added (hash, posting)
     GROUP BY hash
     ORDER BY hash
     ON CONFLICT (hash) DO UPDATE SET postings = landmark_index.postings || excluded.postings`,
    [hashes, postings],
  );
}

export async function deletePostings(client: ClientBase, trackId: number, hashes: number[]) {
  await client.query(
    `UPDATE landmark_index
     SET postings = (
       SELECT coalesce(string_agg(substring(postings FROM start FOR 6), ''), '')
       FROM generate_series(1, length(postings), 6) AS start
       WHERE substring(postings FROM start FOR 3) <> substring(int4send($1) FROM 2)
     )
     WHERE hash = ANY ($2)`,
    [trackId, hashes],
  );
  await client.query(`DELETE FROM landmark_index WHERE hash = ANY ($1) AND postings = ''`, [
    hashes,
  ]);
}
