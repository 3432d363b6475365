import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getNextResult, parseRecognizeResponse } from './listening.ts';

const TRACK = { providerTrackId: '1', title: 'Title', artist: 'Artist', links: {} };
const MATCH = { type: 'match', track: TRACK };
const NO_MATCH = { type: 'noMatch' };

it.each([{ title: ' ' }, { title: null }, { providerTrackId: '' }, { providerTrackId: undefined }])(
  'treats a match with %o as no match',
  (fields) => {
    expect(parseRecognizeResponse({ matched: true, ...TRACK, ...fields })).toEqual(NO_MATCH);
  },
);

it('treats any other JSON value as no match', () => {
  fc.assert(fc.property(fc.jsonValue(), (body) => parseRecognizeResponse(body).type === 'noMatch'));
});

it.each([
  'http://a.example',
  'javascript:alert(1)',
  'file:///a',
  'intent://a',
  ' ',
  'https://',
  null,
])('drops the link and cover %j and keeps the rest of the match', (url) => {
  const youtube = 'https://video.example/1';
  const body = { matched: true, ...TRACK, coverUrl: url, links: { shazam: url, youtube } };
  expect(parseRecognizeResponse(body).track).toEqual({ ...TRACK, links: { youtube } });
});

it.each([
  ['once', MATCH, NO_MATCH],
  ['keepListening', MATCH, MATCH],
  ['keepListening', null, NO_MATCH],
])('chooses the result after no match in mode %s (case %#)', (mode, current, expected) => {
  expect(getNextResult(current, NO_MATCH, mode)).toBe(expected);
});
