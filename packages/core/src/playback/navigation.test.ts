import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  modeArbitrary,
  queueArbitrary,
  randomArbitrary,
  songIdSetArbitrary,
} from '@test/player/queueArbitraries.ts';
import { moveToNext, moveToPrevious, retainSongs, skipFailedSongs } from './navigation.ts';
import { changeMode, createQueue, getCurrentSongId } from './queue.ts';

function assertForQueues(check, extraArbitrary = fc.constant(undefined)) {
  fc.assert(fc.property(queueArbitrary, randomArbitrary, extraArbitrary, check));
}

/** Returns the current song of `queue` and of the `count - 1` queues after it. */
function listPlayedIds(queue, random, count) {
  if (count === 0) return [];
  return [getCurrentSongId(queue), ...listPlayedIds(moveToNext(queue, random), random, count - 1)];
}

/** Returns the songs tried when every one of them fails. */
function listTriedIds(queue, direction, random) {
  const triedIds = [];
  for (let next = queue; next; next = skipFailedSongs(next, new Set(triedIds), direction, random)) {
    triedIds.push(getCurrentSongId(next));
  }
  return triedIds;
}

it('a change of mode keeps the current song', () => {
  assertForQueues((queue, random, mode) => {
    expect(getCurrentSongId(changeMode(queue, mode, random))).toBe(getCurrentSongId(queue));
  }, modeArbitrary);
});

describe('shuffle', () => {
  it('plays every song once in each round', () => {
    assertForQueues((queue, random) => {
      const { length } = queue.songIds;
      const playedIds = listPlayedIds(changeMode(queue, 'shuffle', random), random, 2 * length);
      expect(playedIds.slice(0, length).sort()).toEqual(queue.songIds.toSorted());
      expect(playedIds.slice(length).sort()).toEqual(queue.songIds.toSorted());
    });
  });

  it('never plays one of several songs twice in a row', () => {
    assertForQueues((queue, random) => {
      fc.pre(queue.songIds.length > 1);
      const playedIds = listPlayedIds(changeMode(queue, 'shuffle', random), random, 40);
      expect(playedIds.join('')).not.toMatch(/(.)\1/);
    });
  });

  it('can draw every order of the other songs', () => {
    const orders = fc
      .sample(randomArbitrary, 200)
      .map((random) => createQueue([...'ABCD'], 'A', 'shuffle', random).playOrder.join(''));
    expect(new Set(orders).size).toBe(6);
  });
});

describe('after the last song', () => {
  it('sequential stops', () => {
    expect(moveToNext(createQueue([...'ABC'], 'C', 'sequential'))).toBeNull();
  });

  it('repeat one moves on to the first', () => {
    expect(getCurrentSongId(moveToNext(createQueue([...'ABC'], 'C', 'repeatOne')))).toBe('A');
  });
});

describe('previous', () => {
  it.each([
    ['B', 3000, 'A'],
    ['B', 3001, 'B'],
    ['A', 0, 'A'],
  ])('on %s at %i ms goes to %s', (songId, positionMs, expectedId) => {
    const queue = createQueue([...'ABC'], songId, 'sequential');
    expect(getCurrentSongId(moveToPrevious(queue, positionMs))).toBe(expectedId);
  });

  it('undoes next within a round', () => {
    assertForQueues((queue, random) => {
      fc.pre(queue.currentIndex < queue.playOrder.length - 1);
      expect(moveToPrevious(moveToNext(queue, random), 0)).toEqual(queue);
    });
  });
});

describe('removing songs', () => {
  it('leaves C, A, B of the shuffled order C, A, D, B without D', () => {
    const queue = {
      songIds: [...'ABCD'],
      playOrder: [...'CADB'],
      currentIndex: 3,
      mode: 'shuffle',
    };
    expect(retainSongs(queue, (id) => id !== 'D').queue).toEqual({
      songIds: [...'ABC'],
      playOrder: [...'CAB'],
      currentIndex: 2,
      mode: 'shuffle',
    });
  });

  it('continues with the first remaining song from the current one on', () => {
    assertForQueues((queue, random, retainedIds) => {
      const isRetained = (id) => retainedIds.has(id);
      const expectedId = queue.playOrder.slice(queue.currentIndex).find(isRetained);
      fc.pre(expectedId !== undefined);
      const result = retainSongs(queue, isRetained, random);
      expect([getCurrentSongId(result.queue), result.hasEnded]).toEqual([expectedId, false]);
    }, songIdSetArbitrary);
  });

  it('leaves exactly the retained songs in both orders', () => {
    assertForQueues((queue, random, retainedIds) => {
      const expectedIds = queue.songIds.filter((id) => retainedIds.has(id));
      const { songIds, playOrder } = retainSongs(queue, (id) => retainedIds.has(id), random).queue;
      expect(songIds).toEqual(expectedIds);
      expect(playOrder.toSorted()).toEqual(expectedIds.toSorted());
    }, songIdSetArbitrary);
  });

  it('ends a sequential queue whose last song was playing', () => {
    const result = retainSongs(createQueue([...'ABC'], 'C', 'sequential'), (id) => id !== 'C');
    expect([getCurrentSongId(result.queue), result.hasEnded]).toEqual(['B', true]);
  });
});

describe('skipping failed songs', () => {
  it('tries no song twice', () => {
    assertForQueues(
      (queue, random, direction) => {
        const triedIds = listTriedIds(queue, direction, random);
        expect(triedIds).toEqual([...new Set(triedIds)]);
      },
      fc.constantFrom('forward', 'backward'),
    );
  });

  it('tries every song of a long queue', () => {
    const songIds = Array.from({ length: 500 }, (_, index) => String(index));
    const triedIds = listTriedIds(createQueue(songIds, '0', 'sequential'), 'forward');
    expect(triedIds).toEqual(songIds);
  });
});
