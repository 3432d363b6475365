import { SOUND_IDS } from '@tactwell/core/mixer';
import fc from 'fast-check';

const volumeArbitrary = fc.nat(100).map((percent) => percent / 100);

export const layersArbitrary = fc
  .subarray([...SOUND_IDS], { minLength: 1 })
  .chain((soundIds) =>
    fc.tuple(
      ...soundIds.map((id) => fc.record({ soundId: fc.constant(id), volume: volumeArbitrary })),
    ),
  );
