import { afterEach, beforeAll, it, vi } from 'vitest';
import { encodeWav } from '@dev/audio/encodeWav.ts';
import { importFiles } from '../library/libraryStoreActions.ts';
import { launchStores } from '../support/launchStores.ts';
import { createRandom } from './random.ts';
import { runStep } from './runStep.ts';
import { createWorld } from './world.ts';

/** `STRESS_SEEDS="2 3 4" npx vitest run test/stress` runs other sequences. */
const SEEDS = (process.env.STRESS_SEEDS ?? '1').split(/\s+/).map(Number);
const ACTION_COUNT = 10_000;
const REPORTED_STEP_COUNT = 5;

// The first import loads the tag parser from disk, which fake timers do not wait for.
beforeAll(async () => {
  const app = await launchStores();
  const copyTo = (path) => app.fileStorage.writeBytes(path, encodeWav(new Float32Array(800), 8000));
  await importFiles(app, [{ name: 'first.wav', size: 0, copyTo }]);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it.each(SEEDS)('keeps every invariant through the random actions of seed %i', async (seed) => {
  const random = createRandom(seed);
  // Early enough that the date changes only when an action changes it.
  vi.useFakeTimers({ now: new Date(2027, 5, 1, 4) });
  vi.spyOn(Math, 'random').mockImplementation(random.drawFraction);
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const world = await createWorld(random);
  const stepLog = [];

  for (let count = 0; count < ACTION_COUNT; count += world.step.actionNames.length) {
    try {
      await runStep(world).finally(() => stepLog.push(world.step.actionNames.join(' + ')));
    } catch (cause) {
      const lastSteps = stepLog.slice(-REPORTED_STEP_COUNT).join('\n');
      throw new Error(`Step ${stepLog.length} failed. The last steps:\n${lastSteps}`, { cause });
    }
  }
});
