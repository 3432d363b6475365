import fc from 'fast-check';
import { expect, it } from 'vitest';
import { layersArbitrary } from '@test/mixer/mixerArbitraries.ts';
import { calculateLayerGains } from './levels.ts';
import { SOUND_IDS } from './sounds.ts';

const getTotalGain = (layers) => Math.hypot(...calculateLayerGains(layers).values());

it('does not scale down four layers at the default volume', () => {
  const layers = SOUND_IDS.slice(0, 4).map((soundId) => ({ soundId, volume: 0.5 }));
  expect([...calculateLayerGains(layers).values()]).toEqual([0.2, 0.2, 0.2, 0.2]);
});

it('makes no mix louder than one sound at full volume', () => {
  fc.assert(fc.property(layersArbitrary, (layers) => getTotalGain(layers) < 0.4 + 1e-9));
});

it('never makes a mix quieter when a layer is added', () => {
  fc.assert(
    fc.property(
      layersArbitrary,
      (layers) => getTotalGain(layers) > getTotalGain(layers.slice(1)) - 1e-9,
    ),
  );
});

it('keeps the balance of layers that are scaled down', () => {
  const gains = calculateLayerGains([
    { soundId: 'rain', volume: 1 },
    { soundId: 'fan', volume: 0.5 },
  ]);
  expect(gains.get('rain') / gains.get('fan')).toBe(2);
});
