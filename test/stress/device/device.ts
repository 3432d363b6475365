import { EventEmitter } from 'node:events';
import { createStore } from 'zustand/vanilla';
import { createSimulatedAudioPlatform } from '@dev/audio/simulatedAudioPlatform.ts';
import { createSimulatedBilling, INITIAL_STORE_STATE } from '@dev/plan/simulatedBilling.ts';
import { createMemoryFileStorage } from '../../library/memoryFileStorage.ts';
import { createFakeSongPlayer } from '../../player/fakeSongPlayer.ts';
import { formatUuid, launchStores } from '../../support/launchStores.ts';
import { createFaultyStorage } from './faultyStorage.ts';
import { createLatency } from './latency.ts';
import { createRecognitionFetch, createRecorder } from './recognitionDevices.ts';
import { createSilentAudio } from './silentAudio.ts';

const PLAYER_COMMANDS = ['setUp', 'getStatus', 'loadTrack', 'setNextTrack', 'play', 'pause'];

/** The part of a phone that outlives the app's process. */
export function createDevice(random) {
  const latency = createLatency(random);
  return {
    latency,
    events: new EventEmitter(),
    storage: createFaultyStorage(random, latency),
    fileStorage: latency.delayMethods(createMemoryFileStorage(), ['moveFile', 'deleteDirectory']),
    billingState: createStore(() => INITIAL_STORE_STATE),
    serverCondition: 'healthy',
    missingFileUris: [],
    refusesAudio: false,
  };
}

function createAudioServices(device) {
  const { delayMethods } = device.latency;
  const audio = createSilentAudio();
  delayMethods(audio.context, ['resume', 'suspend', 'decodeAudioData']);

  const audioPlatform = createSimulatedAudioPlatform(() => audio.context);
  const { setSessionActive } = audioPlatform;
  audioPlatform.setSessionActive = (isActive) => {
    if (isActive && device.refusesAudio) throw new Error('Simulated audio session failure');
    return setSessionActive(isActive);
  };
  delayMethods(audioPlatform, ['setSessionActive', 'showNotification', 'hideNotification']);

  const songPlayer = delayMethods(createFakeSongPlayer(audioPlatform), PLAYER_COMMANDS);
  songPlayer.element.missingUris = {
    has: (uri) => device.missingFileUris.some((fileUri) => uri.endsWith(fileUri)),
  };
  return { audio, audioPlatform, songPlayer };
}

export async function launchApp(device, random) {
  const launch = launchStores({
    ...createAudioServices(device),
    storage: device.storage,
    fileStorage: device.fileStorage,
    billing: createSimulatedBilling(device.billingState, () => new Date()),
    permissions: { requestPermission: device.latency.delayFunction(() => true) },
    recorder: createRecorder(device, random),
    fetch: createRecognitionFetch(device, random),
    createId: () => formatUuid(random.drawUniqueInteger()),
  });
  await device.latency.waitUntilIdle();
  return launch;
}

/** Returns `song`, `metronome` and the ambient sound ids, for those that reach the speaker. */
export function listAudibleSounds({ audio, songPlayer }) {
  return [...audio.listAudibleSounds(), ...(songPlayer.element.getAudibleUri() ? ['song'] : [])];
}
