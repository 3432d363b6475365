import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  modeArbitrary,
  queueArbitrary,
  songIdArbitrary,
  songIdSetArbitrary,
} from '@test/player/queueArbitraries.ts';
import { restoreQueue } from './playbackRecords.ts';
import { getCurrentSongId } from './queue.ts';

it('restores a queue exactly from consistent records', () => {
  fc.assert(
    fc.property(queueArbitrary, (queue) => {
      const cursor = { songId: getCurrentSongId(queue), mode: queue.mode };
      const lists = { queue: queue.songIds, shuffleOrder: queue.playOrder };
      expect(restoreQueue(cursor, lists, () => true)).toEqual(queue);
    }),
  );
});

it('restores a valid queue from records that disagree', () => {
  const cursorArbitrary = fc.record({ songId: songIdArbitrary, mode: modeArbitrary });
  const listArbitrary = fc.array(songIdArbitrary);
  const listsArbitrary = fc.record({ queue: listArbitrary, shuffleOrder: listArbitrary });

  fc.assert(
    fc.property(
      cursorArbitrary,
      listsArbitrary,
      songIdSetArbitrary,
      (cursor, lists, libraryIds) => {
        const queue = restoreQueue(cursor, lists, (id) => libraryIds.has(id));
        const queuedLibraryIds = [...libraryIds].filter((id) => queue.songIds.includes(id));

        expect(getCurrentSongId(queue)).toBe(libraryIds.has(cursor.songId) ? cursor.songId : null);
        expect(queue.songIds.toSorted()).toEqual(queuedLibraryIds);
        expect(queue.playOrder.toSorted()).toEqual(queuedLibraryIds);
      },
    ),
  );
});
