import fc from 'fast-check';
import { expect, it } from 'vitest';
import { layersArbitrary } from '@test/mixer/mixerArbitraries.ts';
import {
  DEFAULT_CHANNELS,
  listLayers,
  matchesLayers,
  replaceLayers,
  updateChannel,
} from './layers.ts';

it('starts a layer at 0.5', () => {
  const channels = updateChannel(DEFAULT_CHANNELS, 'fan', { isOn: true });
  expect(listLayers(channels)).toEqual([{ soundId: 'fan', volume: 0.5 }]);
});

it('keeps the volume of a sound that a loaded mix turns off', () => {
  const channels = replaceLayers(DEFAULT_CHANNELS, [{ soundId: 'rain', volume: 0.8 }]);
  const { rain } = replaceLayers(channels, [{ soundId: 'fan', volume: 0.3 }]);
  expect(rain).toEqual({ isOn: false, volume: 0.8 });
});

it('lists a layer that is on at volume 0', () => {
  const layers = [{ soundId: 'rain', volume: 0 }];
  expect(listLayers(replaceLayers(DEFAULT_CHANNELS, layers))).toEqual(layers);
});

it('replaces all earlier layers', () => {
  fc.assert(
    fc.property(layersArbitrary, layersArbitrary, (first, second) => {
      const channels = replaceLayers(replaceLayers(DEFAULT_CHANNELS, first), second);
      expect(listLayers(channels)).toEqual(second);
    }),
  );
});

it.each([
  ['rain', { volume: 0.81 }, false],
  ['rain', { isOn: false }, false],
  ['fan', { isOn: true }, false],
  ['fan', { volume: 1 }, true],
])('compares a rain mix with channels where %s has %o', (soundId, changes, expected) => {
  const layers = [{ soundId: 'rain', volume: 0.8 }];
  const channels = updateChannel(replaceLayers(DEFAULT_CHANNELS, layers), soundId, changes);
  expect(matchesLayers(channels, layers)).toBe(expected);
});
