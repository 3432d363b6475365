import { join } from 'node:path';
import type { SoundId } from '@tactwell/core/mixer';

export function getSoundPath(soundId: SoundId): string {
  return join(import.meta.dirname, '../../apps/mobile/src/assets/sounds', `${soundId}.wav`);
}
