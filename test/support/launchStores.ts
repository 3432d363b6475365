import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createStores } from '@/stores/createStores';
import { hydrateStores } from '@/stores/hydrateStores';
import { createSimulatedAudioPlatform } from '@dev/audio/simulatedAudioPlatform.ts';
import { createSimulatedBilling, INITIAL_STORE_STATE } from '@dev/plan/simulatedBilling.ts';
import { createLibraryFakes } from '../library/createLibraryFakes.ts';
import { createFakeSongPlayer } from '../player/fakeSongPlayer.ts';
import { createRecognitionFakes } from '../recognition/createRecognitionFakes.ts';
import { createAccountFakes } from '../account/createAccountFakes.ts';
import { createFakeFetch } from './fakeFetch.ts';
import { createMemoryStorage } from './memoryStorage.ts';
import { createOfflineAudio } from './offlineAudio.ts';

/** Returns a reproducible version 4 UUID. */
export function formatUuid(serialNumber) {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

/** Launches the app without its screens. Pass an earlier launch's `storage` to relaunch. */
export async function launchStores({
  audio = createOfflineAudio(),
  skipsDeferredHydration = false,
  ...serviceOverrides
} = {}) {
  const audioPlatform = createSimulatedAudioPlatform(() => audio.context);
  const services = {
    config: { apiUrl: 'https://api.tactwell.invalid' },
    storage: createMemoryStorage(),
    audioPlatform,
    songPlayer: createFakeSongPlayer(audioPlatform),
    billing: createSimulatedBilling(
      createStore(() => INITIAL_STORE_STATE),
      () => new Date(),
    ),
    permissions: { requestPermission: vi.fn(async () => true) },
    fetch: createFakeFetch(),
    resolveAudioAsset: vi.fn(async (asset) => asset),
    openInAppBrowser: vi.fn(async () => {}),
    createId: randomUUID,
    getCurrentDate: () => new Date(),
    ...createLibraryFakes(),
    ...createRecognitionFakes(),
    ...createAccountFakes(),
    ...serviceOverrides,
  };
  const stores = createStores(services);
  await hydrateStores(stores, 'hydrate');
  if (!skipsDeferredHydration) await hydrateStores(stores, 'hydrateDeferred');
  return { ...services, ...stores, audio };
}
