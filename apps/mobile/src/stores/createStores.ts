import { createAudioSession } from '@/services/audio/audioSession';
import { getRecordErrorMessage } from '@/services/records/recordErrorMessage';
import { createRecords } from '@/services/records/records';
import type { Services } from '@/services/Services';
import { createLibraryStores } from './library/createLibraryStores';
import { createMetronomeStores } from './metronome/createMetronomeStores';
import { createMixerStores } from './mixer/createMixerStores';
import { createOverlayStore } from './overlayStore';
import { createPlanStores } from './plan/createPlanStores';
import { createPlayerStores } from './player/createPlayerStores';
import { createRecognitionStores } from './recognition/createRecognitionStores';
import { createAccountStores } from './account/createAccountStores';
import { createSystemStore } from './systemStore';
import { createToastStore } from './toastStore';

export type Stores = ReturnType<typeof createStores>;

/** Stores exist outside React, so lock-screen commands reach the same actions as the buttons. */
export function createStores(services: Services) {
  const { storage, audioPlatform, createId } = services;
  const toast = createToastStore();
  const audioSession = createAudioSession(audioPlatform);
  const records = createRecords({
    storage,
    createId,
    onError: (error) => toast.getState().showError(getRecordErrorMessage(error)),
  });

  const planStores = createPlanStores({ services, records, audioSession, toast });
  const dependencies = { services, records, audioSession, toast, usage: planStores.usage };
  const libraryStores = createLibraryStores(dependencies);
  return {
    toast,
    overlay: createOverlayStore(),
    system: createSystemStore(dependencies),
    ...planStores,
    ...createMetronomeStores(dependencies),
    ...libraryStores,
    ...createPlayerStores(dependencies, libraryStores),
    ...createMixerStores(dependencies),
    ...createRecognitionStores(dependencies),
    ...createAccountStores(dependencies),
  };
}
