import { expect, it } from 'vitest';
import { parseTagInput, validateTag } from './tagInput.ts';

it.each([
  ['title', 'empty'],
  ['artist', null],
  ['album', null],
])('gives a blank %s the error %s', (field, expected) => {
  expect(validateTag(field, '  ')).toBe(expected);
});

it('refuses an optional tag of 201 characters', () => {
  expect(validateTag('album', 'a'.repeat(201))).toBe('tooLong');
});

it('trims the title and clears blank optional tags', () => {
  expect(parseTagInput({ title: ' Night Bus ', artist: ' ', album: '' })).toStrictEqual({
    title: 'Night Bus',
    artist: 'Unknown artist',
    album: undefined,
  });
});
