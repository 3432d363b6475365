import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMatch, historyRecord, MATCHES_PER_CHUNK } from './history.ts';
import { parseRecognizeResponse } from './listening.ts';

function createMatchWith(text, url) {
  const { track } = parseRecognizeResponse({
    matched: true,
    providerTrackId: text,
    title: text,
    artist: text,
    album: text,
    coverUrl: url,
    links: { appleMusic: url, shazam: url, youtube: url },
  });
  return createMatch(track, 'match-id', new Date(0));
}

it.each([2000, 100_000])('keeps a chunk under 1 MB with URLs of %i characters', (urlLength) => {
  const escapedText = '\u0001'.repeat(100_000);
  const match = createMatchWith(escapedText, `https://${escapedText}`.slice(0, urlLength));
  const chunkText = historyRecord.encode(Array(MATCHES_PER_CHUNK).fill(match));
  expect(Buffer.byteLength(chunkText)).toBeLessThan(1_000_000);
});

it('reads back every match that it stores', () => {
  const texts = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(texts, fc.webUrl(), (text, url) => {
      const match = createMatchWith(`a${text}`, url);
      expect(historyRecord.decode(historyRecord.encode([match])).value).toEqual([match]);
    }),
  );
});
