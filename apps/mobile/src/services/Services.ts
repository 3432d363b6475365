import type { AccountServices } from './account/AccountServices';
import type { AppConfig } from './AppConfig';
import type { AudioPlatform } from './audio/AudioPlatform';
import type { LibraryServices } from './library/LibraryServices';
import type { MixerServices } from './mixer/MixerServices';
import type { Permissions } from './Permissions';
import type { AdSlot } from './plan/AdSlot';
import type { Billing } from './plan/Billing';
import type { SongPlayer } from './player/SongPlayer';
import type { RecognitionServices } from './recognition/RecognitionServices';
import type { KeyValueStorage } from './records/KeyValueStorage';

/** Everything the app needs from its host. Each entry point builds its own. */
export interface Services
  extends LibraryServices, MixerServices, RecognitionServices, AccountServices {
  config: AppConfig;
  storage: KeyValueStorage;
  audioPlatform: AudioPlatform;
  songPlayer: SongPlayer;
  billing: Billing;
  /** Absent while no ad network is connected. */
  adSlot?: AdSlot;
  permissions: Permissions;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Opens an https `url` in the in-app browser. */
  openInAppBrowser: (url: string) => Promise<void>;
  /** Returns a version 4 UUID. */
  createId: () => string;
  getCurrentDate: () => Date;
}
