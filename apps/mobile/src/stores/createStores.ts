import { createAudioSession } from '@/services/audio/audioSession';
import { getRecordErrorMessage } from '@/services/records/recordErrorMessage';
import { createRecords } from '@/services/records/records';
import type { Services } from '@/services/Services';
import { createMetronomeStore } from './metronomeStore';
import { createOverlayStore } from './overlayStore';
import { createPresetStore } from './presetStore';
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

  const metronome = createMetronomeStore({ audioSession, records, toast });
  const presets = createPresetStore({ records, metronome, createId });
  return { toast, overlay: createOverlayStore(), metronome, presets };
}

/** Loads the records that the first screen shows. */
export async function hydrateStores({ metronome, presets }: Stores): Promise<void> {
  await Promise.all([metronome, presets].map((store) => store.getState().hydrate()));
}
