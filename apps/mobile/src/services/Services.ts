import type { AudioPlatform } from './audio/AudioPlatform';
import type { KeyValueStorage } from './records/KeyValueStorage';

/** Everything the app needs from its host. Each entry point builds its own. */
export interface Services {
  storage: KeyValueStorage;
  audioPlatform: AudioPlatform;
  /** Returns a version 4 UUID. */
  createId: () => string;
}
