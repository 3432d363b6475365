import { readFile } from 'node:fs/promises';
import decode from '@audio/decode';
import { PHONE_CLIP_URL } from '@test/server/support/recordings.ts';
import { describe, expect, it } from 'vitest';
import { createMp4Prefix } from './mp4.ts';

const file = await readFile(PHONE_CLIP_URL);

describe('createMp4Prefix', () => {
  it("lets the first half of a phone's recording decode without the rest", async () => {
    const firstHalf = Buffer.concat([createMp4Prefix(file), file.subarray(0, file.length / 2)]);
    const decodeChunk = await decode.m4a();
    const { channelData, sampleRate } = await decodeChunk(firstHalf);

    expect(channelData[0].length / sampleRate).toBeCloseTo(5, 0);
  });

  it('returns null if the index already comes first', () => {
    expect(createMp4Prefix(Buffer.concat([createMp4Prefix(file), file]))).toBeNull();
  });
});
