import { writeFile } from 'node:fs/promises';
import { SOUND_IDS, type SoundId } from '@tactwell/core/mixer';
import { encodeWav } from '../../dev/audio/encodeWav.ts';
import type { LoopContext } from './dsp/loop.ts';
import { createRandom } from './dsp/random.ts';
import { SAMPLE_RATE, type Signal } from './dsp/signal.ts';
import { masterLoop } from './mastering.ts';
import { getSoundPath } from './soundFiles.ts';
import { synthesizeBirds } from './sources/birds.ts';
import { synthesizeCafe } from './sources/cafe.ts';
import { synthesizeFan } from './sources/fan.ts';
import { synthesizeFire } from './sources/fire.ts';
import { synthesizeRain } from './sources/rain.ts';
import { synthesizeWaves } from './sources/waves.ts';
import { synthesizeWhiteNoise } from './sources/whiteNoise.ts';
import { synthesizeWind } from './sources/wind.ts';

interface SoundSpec {
  synthesize: (context: LoopContext) => Signal;
  seconds: number;
  seed: number;
}

/**
 * Lengths are coprime numbers of tenths of a second. Each is therefore a whole number of frames at
 * 44.1 and 48 kHz, and no two loops realign within an hour.
 */
const SOUND_SPECS: Record<SoundId, SoundSpec> = {
  rain: { synthesize: synthesizeRain, seconds: 22.3, seed: 1 },
  waves: { synthesize: synthesizeWaves, seconds: 26.9, seed: 2 },
  fire: { synthesize: synthesizeFire, seconds: 23.3, seed: 3 },
  wind: { synthesize: synthesizeWind, seconds: 25.1, seed: 4 },
  birds: { synthesize: synthesizeBirds, seconds: 26.3, seed: 5 },
  fan: { synthesize: synthesizeFan, seconds: 21.1, seed: 6 },
  cafe: { synthesize: synthesizeCafe, seconds: 24.1, seed: 7 },
  whiteNoise: { synthesize: synthesizeWhiteNoise, seconds: 20.3, seed: 8 },
};

for (const soundId of SOUND_IDS) {
  const { synthesize, seconds, seed } = SOUND_SPECS[soundId];
  const loop = await masterLoop(synthesize({ seconds, random: createRandom(seed) }));
  await writeFile(getSoundPath(soundId), encodeWav(loop, SAMPLE_RATE));
  console.log(`Wrote ${getSoundPath(soundId)}`);
}
