import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeWav } from '../../dev/audio/encodeWav.ts';
import { DEMO_TRACK_DURATION_SECONDS } from '../../dev/tunes/demoTracks.ts';
import { generateTune } from '../../dev/tunes/generateTune.ts';
import { getChromiumLaunchOptions } from '../../scripts/chromium.ts';
import { test } from '../support/browserTest.ts';

const SAMPLE_RATE = 48_000;

/** Returns a `test` whose Chromium plays the demo track's tune into a fake microphone. */
export function createMicrophoneTest({ seed }) {
  return test.extend({
    launchOptions: async ({ browserName }, runTests) => {
      const directory = await mkdtemp(path.join(tmpdir(), `tactwell-${browserName}-`));
      const wavPath = path.join(directory, 'microphone.wav');
      const durationSeconds = DEMO_TRACK_DURATION_SECONDS;
      const samples = generateTune({ seed, durationSeconds, sampleRate: SAMPLE_RATE });
      await writeFile(wavPath, encodeWav(samples, SAMPLE_RATE));

      await runTests(
        getChromiumLaunchOptions([
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${wavPath}`,
        ]),
      );
      await rm(directory, { recursive: true });
    },
  });
}
