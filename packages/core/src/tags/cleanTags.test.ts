import fc from 'fast-check';
import { expect, it } from 'vitest';
import { validateName } from '../names/index.ts';
import { cleanTags, MAX_TAG_LENGTH } from './cleanTags.ts';

it.each([
  ['bounce.v2.final.wav', 'bounce.v2.final'],
  ['OLDRIP01.MP3', 'OLDRIP01'],
  ['download', 'download'],
  ['Symphony No.40', 'Symphony No.40'],
  ['Mr. Blue', 'Mr. Blue'],
  ['Cafe\u0301.m4a', 'Café'],
  [' .mp3', 'Untitled'],
])('titles the untagged file "%s" as "%s"', (fileName, expected) => {
  expect(cleanTags({}, fileName).title).toBe(expected);
});

it.each(['', '   ', '\0\0', '\uFEFF', null])('treats the tag %j as absent', (tag) => {
  expect(cleanTags({ title: tag, artist: tag, album: tag }, 'Take 1.wav')).toEqual({
    title: 'Take 1',
    artist: 'Unknown artist',
  });
});

it.each([
  [{ artist: 'AC', artists: ['AC', 'DC'] }, 'AC/DC'],
  [{ artist: 'Kiln feat. Mira', artists: ['Kiln', 'Mira'] }, 'Kiln feat. Mira'],
  [{ albumartist: 'Kiln' }, 'Kiln'],
])('reads the artist of %j as %s', (tags, expected) => {
  expect(cleanTags(tags, '').artist).toBe(expected);
});

it.each(['Été', 'Voilà', '夜の雨', '100% 🌞'])(
  'repairs "%s" after it was read as Latin-1',
  (title) => {
    expect(cleanTags({ title: Buffer.from(title).toString('latin1') }, '').title).toBe(title);
  },
);

it.each(['Señal', 'SÃO PAULO', '«ÉTÉ»', '«café»', 'a%20b'])('leaves "%s" unchanged', (title) => {
  expect(cleanTags({ title }, '').title).toBe(title);
});

it('repairs UTF-8 that was cut inside a character', () => {
  const title = Buffer.from('夜の雨').toString('latin1', 0, 8);
  expect(cleanTags({ title }, '').title).toBe('夜の');
});

it('repairs Windows-1252 that was read as Latin-1', () => {
  expect(cleanTags({ title: 'Don\x92t \x96 C\x9Cur \x80\x9F' }, '').title).toBe('Don’t – Cœur €Ÿ');
});

it('truncates a long tag between code points', () => {
  expect(cleanTags({ title: '🥁'.repeat(201) }, '').title).toBe('🥁'.repeat(200));
});

it('returns a valid title for any input', () => {
  const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(text, text, (title, fileName) => {
      expect(validateName(cleanTags({ title }, fileName).title, MAX_TAG_LENGTH)).toBeNull();
    }),
  );
});
