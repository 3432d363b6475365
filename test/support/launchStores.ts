import { randomUUID } from 'node:crypto';
import { createStores, hydrateStores } from '@/stores/createStores';
import { createSimulatedAudioPlatform } from '@dev/audio/simulatedAudioPlatform.ts';
import { createMemoryStorage } from './memoryStorage.ts';
import { createOfflineAudio } from './offlineAudio.ts';

/** Launches the app without its screens. Pass an earlier launch's `storage` to relaunch. */
export async function launchStores({ audio = createOfflineAudio(), ...serviceOverrides } = {}) {
  const services = {
    storage: createMemoryStorage(),
    audioPlatform: createSimulatedAudioPlatform(() => audio.context),
    createId: randomUUID,
    ...serviceOverrides,
  };
  const stores = createStores(services);
  await hydrateStores(stores);
  return { ...services, ...stores, audio };
}
