import type { SoundId } from '@tactwell/core/mixer';
import birds from '@/assets/sounds/birds.wav';
import cafe from '@/assets/sounds/cafe.wav';
import fan from '@/assets/sounds/fan.wav';
import fire from '@/assets/sounds/fire.wav';
import rain from '@/assets/sounds/rain.wav';
import waves from '@/assets/sounds/waves.wav';
import whiteNoise from '@/assets/sounds/whiteNoise.wav';
import wind from '@/assets/sounds/wind.wav';
import type { AudioAsset } from './MixerServices';

/** `npm run sounds` generates these files. */
export const SOUND_ASSETS: Record<SoundId, AudioAsset> = {
  rain,
  waves,
  fire,
  wind,
  birds,
  fan,
  cafe,
  whiteNoise,
};
