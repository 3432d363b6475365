import { beforeEach, describe, expect, it } from 'vitest';
import { deleteTrack, insertTracks } from '../../apps/server/src/catalog/tracks.ts';
import { createTestBackend } from './support/testServer.ts';

const { database, selectRows } = await createTestBackend();

function createTrack(title, hashes) {
  return {
    contentHash: title,
    details: { title, artist: 'Kiln', links: {} },
    fingerprint: {
      durationMs: 1000,
      landmarks: hashes.map((hash, frame) => ({ hash, frame })),
      verificationPeaks: [{ frame: 0, bin: 1, strength: 10 }],
    },
  };
}

function selectCatalog() {
  return Promise.all(['tracks', 'landmark_index ORDER BY hash', 'peak_segments'].map(selectRows));
}

beforeEach(async () => {
  await database.query('TRUNCATE tracks, landmark_index CASCADE');
});

describe('insertTracks', () => {
  it('adds a track once when concurrent batches repeat it', async () => {
    const [first, second] = [createTrack('First', [1, 2]), createTrack('Second', [2, 1])];
    const addedCounts = await Promise.all([
      insertTracks(database, [first, second, first]),
      insertTracks(database, [second, first]),
    ]);

    expect(addedCounts.toSorted()).toEqual([0, 2]);
  });

  it('leaves no part of a track whose last statement fails', async () => {
    await expect(insertTracks(database, [createTrack('First', [2 ** 40])])).rejects.toThrow();
    expect(await selectCatalog()).toEqual([[], [], []]);
  });
});

describe('deleteTrack', () => {
  it('restores the catalog, including index rows shared with another track', async () => {
    await insertTracks(database, [createTrack('Kept', [1, 2, 2])]);
    const expectedCatalog = await selectCatalog();
    await insertTracks(database, [createTrack('Removed', [2, 3, 2])]);

    const { id } = (await selectRows('tracks')).find(({ title }) => title === 'Removed');
    await deleteTrack(database, String(id));

    expect(await selectCatalog()).toEqual(expectedCatalog);
  });
});
