import { createAudioSession } from '@/services/audio/audioSession';
import { getRecordErrorMessage } from '@/services/records/recordErrorMessage';
import { createRecords } from '@/services/records/records';
import type { Services } from '@/services/Services';
import { createLibraryStores } from './library/createLibraryStores';
import { createMetronomeStores } from './metronome/createMetronomeStores';
import { createMixerStores } from './mixer/createMixerStores';
import { createOverlayStore } from './overlayStore';
import { createUsageStore } from './plan/usageStore';
import { createPlayerStores } from './player/createPlayerStores';
import { createRecognitionStores } from './recognition/createRecognitionStores';
import { createAccountStores } from './account/createAccountStores';
import { createSystemStore } from './systemStore';
import { createToastStore } from './toastStore';

export type Stores = ReturnType<typeof createStores>;

/** Stores exist outside React, so lock-screen commands reach the same actions as the buttons. */
export function createStores(services: Services) {
  const { storage, audioPlatform, createId, getCurrentDate } = services;
  const toast = createToastStore();
  const audioSession = createAudioSession(audioPlatform);
  const records = createRecords({
    storage,
    createId,
    onError: (error) => toast.getState().showError(getRecordErrorMessage(error)),
  });
  const usage = createUsageStore({ records, getCurrentDate, isVip: () => false });

  const dependencies = { services, records, audioSession, usage, toast };
  const libraryStores = createLibraryStores(dependencies);
  return {
    toast,
    overlay: createOverlayStore(),
    usage,
    system: createSystemStore(dependencies),
    ...createMetronomeStores(dependencies),
    ...libraryStores,
    ...createPlayerStores(dependencies, libraryStores),
    ...createMixerStores(dependencies),
    ...createRecognitionStores(dependencies),
    ...createAccountStores(dependencies),
  };
}
