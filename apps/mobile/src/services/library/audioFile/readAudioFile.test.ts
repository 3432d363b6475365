import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { matchesSample, readSample, SAMPLES } from '@test/library/samples.ts';
import { createByteSource } from './byteSource';
import { readAudioFile } from './readAudioFile';

/** 2038 ms, with no tags and no Xing header. */
const BARE_MP3 = readSample('Track 2.mp3');
/** 4600 ms. */
const XING_MP3 = readSample('Track 10.mp3');
/** 2800 ms. */
const FLAC = readSample('etude.flac');

function readParts(parts, { fileName = 'file.mp3', onRead = vi.fn() } = {}) {
  const bytes = Buffer.concat(parts);
  const source = createByteSource(bytes.length, async (position, length) => {
    onRead(length);
    return bytes.subarray(position, position + length);
  });
  return readAudioFile(source, fileName);
}

function truncateSample(fileName, byteCount) {
  return readSample(fileName).subarray(0, byteCount);
}

/** Overwrites `text` in a sample with as many bytes of UTF-8. */
function editSample(fileName, text, replacement) {
  const bytes = readSample(fileName);
  bytes.write(replacement, bytes.indexOf(text));
  return bytes;
}

/** Returns an ID3v2.3 tag of 16 KB that holds one frame. */
function createId3Tag(frameId, latin1Body) {
  const tag = Buffer.alloc(10 + 2 ** 14);
  const frameSize = String.fromCharCode(0, 0, 0, latin1Body.length);
  tag.write(`ID3\x03\0\0\0\x01\0\0${frameId}${frameSize}\0\0${latin1Body}`, 'latin1');
  return tag;
}

it.each(SAMPLES)('reads $file: $form', async (sample) => {
  const fileName = sample.file;
  const result = await readParts([readSample(fileName)], { fileName }).catch(() => null);
  expect(result).toSatisfy((actual) => matchesSample(actual, sample));
});

describe('the duration is within 100 ms of the decoded audio', () => {
  it.each([
    ['an MP3 after padding', [Buffer.alloc(100_000), BARE_MP3], 2038],
    ['an MP3 with a damaged middle', [BARE_MP3, Buffer.alloc(5000, 0xff), BARE_MP3], 4076],
    ['an MP3 with a zeroed end', [BARE_MP3, Buffer.alloc(2_000_000)], 2038],
    ['two joined MP3s', [XING_MP3, XING_MP3], 9275],
    ['a truncated VBR MP3', [truncateSample('Track 10.mp3', 15_000)], 2196],
    ['truncated raw AAC', [truncateSample('radio-capture.aac', 15_000)], 1811],
    ['a truncated FLAC', [truncateSample('etude.flac', 35_000)], 1463],
    ['a truncated float WAV', [truncateSample('bounce.v2.final.wav', 40_000)], 416],
    ['a truncated AIFF', [truncateSample('bell.aiff', 30_000)], 679],
    ['truncated Opus', [truncateSample('night-bus.opus', 20_000)], 1994],
    ['a FLAC with no declared length', [Buffer.from(FLAC).fill(0, 22, 26)], 2800],
    ['a FLAC after an ID3 tag', [createId3Tag('TALB', '\0Studies'), FLAC], 2800],
    ['an M4A with a 3GP brand', [editSample('03 Harbour Lamps.m4a', 'M4A ', '3gp4')], 4203],
  ])('for %s', async (_, parts, expectedMs) => {
    const { durationMs } = await readParts(parts);
    expect(Math.abs(durationMs - expectedMs)).toBeLessThanOrEqual(100);
  });
});

it.each([
  ['really-m4a.mp3', 'M4A'],
  ['lossless.m4a', 'Apple Lossless'],
  ['download', 'MP3'],
  ['radio-capture.aac', 'AAC'],
  ['studio-24bit.wav', 'WAV'],
  ['bounce.v2.final.wav', 'WAV'],
  ['night-bus.opus', 'Ogg'],
])('detects that %s is %s', async (fileName, expected) => {
  expect((await readParts([readSample(fileName)])).format.name).toBe(expected);
});

it('keeps a slash in an ID3v2.3 artist', async () => {
  const { tags } = await readParts([createId3Tag('TPE1', '\0AC/DC'), BARE_MP3]);
  expect(tags.artist).toBe('AC/DC');
});

it('reads UTF-8 in a WAV list chunk', async () => {
  const { tags } = await readParts([editSample('field-notes.wav', 'Field', 'Été')]);
  expect(tags.title).toBe('Été Notes');
});

it('reads UTF-8 in an AIFF name chunk', async () => {
  const withoutId3 = editSample('bell.aiff', 'Bell', 'Clé').subarray(0, 30_000);
  expect((await readParts([withoutId3])).tags.title).toBe('Clé Study');
});

it('reads an MP3 whose ID3 tag has an unknown version', async () => {
  const tag = createId3Tag('TIT2', '\0Lost').fill(9, 3, 4);
  expect((await readParts([tag, BARE_MP3])).durationMs).toBe(2038);
});

it('rejects a tag followed by any bytes that are not audio', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 20_000, size: 'max' }), async (bytes) => {
      await expect(readParts([createId3Tag('TIT2', '\0Noise'), bytes])).rejects.toThrow();
    }),
    { numRuns: 20 },
  );
});

it('reads a 32 MB file in under 150 reads of at most 256 KB', async () => {
  const onRead = vi.fn();
  await readParts(Array(1000).fill(BARE_MP3), { onRead });
  const lengths = onRead.mock.calls.flat();
  expect(lengths.length).toBeLessThan(150);
  expect(Math.max(...lengths)).toBe(256 * 1024);
});
