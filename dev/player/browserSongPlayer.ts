import type { SongPlayer } from '@/services/player/SongPlayer';
import type { SimulatedAudioPlatform } from '../audio/simulatedAudioPlatform';
import { createAudioElementPlayer } from './audioElementPlayer';

export function createBrowserSongPlayer(audioPlatform: SimulatedAudioPlatform): SongPlayer {
  // In the document, so that browser tests can observe it.
  const element = document.body.appendChild(new Audio());
  return createAudioElementPlayer(element, audioPlatform);
}
