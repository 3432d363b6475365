import type { SimulatedAudioPlatform } from '../audio/simulatedAudioPlatform';

export function createBrowserSongPlayer(_audioPlatform: SimulatedAudioPlatform) {
  return {};
}
