// Runs on the Hermes VM. checks/tagReader.ts defines `sampleFiles` and parses what is printed.
/* global sampleFiles */

import '@bacons/text-decoder/install';
import { toByteArray } from 'base64-js';
import { createByteSource } from '@/services/library/audioFile/byteSource';
import { readAudioFile } from '@/services/library/audioFile/readAudioFile';

async function readSampleFile({ name, base64 }) {
  const bytes = toByteArray(base64);
  const source = createByteSource(bytes.length, async (position, length) =>
    bytes.subarray(position, position + length),
  );
  try {
    const { tags, durationMs, artwork } = await readAudioFile(source, name);
    return { result: { tags, durationMs, artwork: artwork?.extension } };
  } catch (error) {
    return { result: null, error: String(error) };
  }
}

Promise.all(sampleFiles.map(readSampleFile)).then((outputs) => print(JSON.stringify(outputs)));
