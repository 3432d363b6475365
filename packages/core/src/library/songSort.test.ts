import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addToIndex } from './songIndex.ts';
import { SORT_DIRECTIONS, SORT_FIELDS, sortSongs } from './songSort.ts';

const SONGS = [
  { id: 'd', title: 'Zoo', artist: 'abel', durationMs: 9000 },
  { id: 'c', title: 'moon', artist: 'Émile', durationMs: 10_000 },
  { id: 'b', title: 'Moon', artist: 'emile', durationMs: 200 },
  { id: 'a', title: 'Apple', artist: 'Zed', durationMs: 9000 },
];

const sortArbitrary = fc.record({
  field: fc.constantFrom(...SORT_FIELDS),
  dir: fc.constantFrom(...SORT_DIRECTIONS),
});
const tagArbitrary = fc.string({ unit: fc.constantFrom(...'aAé 019'), maxLength: 3 });
const songsArbitrary = fc.uniqueArray(
  fc.record({ id: fc.uuid(), title: tagArbitrary, artist: tagArbitrary, durationMs: fc.nat(3) }),
  { selector: ({ id }) => id },
);

function sortTitles(titles) {
  const songs = titles.map((title) => ({ ...SONGS[0], id: title, title }));
  return sortSongs(addToIndex([], songs), { field: 'title', dir: 'asc' }).map(({ title }) => title);
}

it.each([
  ['title', 'asc', 'abcd'],
  ['title', 'desc', 'dbca'],
  ['artist', 'asc', 'dbca'],
  ['artist', 'desc', 'abcd'],
  ['duration', 'asc', 'badc'],
  ['duration', 'desc', 'cadb'],
])('sorts by %s, %s, with ties by title and then id', (field, dir, expectedIds) => {
  const sortedSongs = sortSongs(addToIndex([], SONGS), { field, dir });
  expect(sortedSongs.map(({ id }) => id)).toEqual([...expectedIds]);
});

it.each([
  [['apple', 'Éclair', 'Track 2', 'Track 10', 'Zoo']],
  [['Lemon', 'Łódź', 'Oak', 'Ørn', 'Otter']],
  [['0', '2 Step', '007', '10', 'Track', 'Track 9b', 'Track 010a']],
])('orders %j', (titles) => {
  expect(sortTitles(titles.toReversed())).toEqual(titles);
});

it('orders any numbers by value', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.maxSafeNat()), (numbers) => {
      const expected = numbers.toSorted((a, b) => a - b).map(String);
      expect(sortTitles(numbers.map(String))).toEqual(expected);
    }),
  );
});

it('does not depend on the order or the batches in which songs were added', () => {
  fc.assert(
    fc.property(songsArbitrary, fc.nat(10), sortArbitrary, (songs, splitAt, sort) => {
      const index = addToIndex(addToIndex([], songs.slice(splitAt)), songs.slice(0, splitAt));
      expect(sortSongs(index, sort)).toEqual(sortSongs(addToIndex([], songs), sort));
    }),
  );
});
