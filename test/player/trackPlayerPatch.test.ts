import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

const KOTLIN_DIRECTORY = 'android/src/main/java/com/doublesymmetry/trackplayer';
const MODULE_PATH = `${KOTLIN_DIRECTORY}/module/MusicModule.kt`;
const SERVICE_PATH = `${KOTLIN_DIRECTORY}/service/MusicService.kt`;
const SWIFT_PATH = 'ios/RNTrackPlayer/RNTrackPlayer.swift';

function readInstalledFile(path) {
  const { resolve } = createRequire(import.meta.url);
  return readFileSync(resolve(`react-native-track-player/${path}`), 'utf8');
}

it.each([
  ['returns a Job from a React method', MODULE_PATH, /val scope = MainScope\(\)/],
  ['passes a nullable bundle', MODULE_PATH, /fromBundle\(\s*\S+originalItem\s*\)/],
  ['emits through reactNativeHost', SERVICE_PATH, /reactNativeHost/],
  ['is restarted by the system', SERVICE_PATH, /START_STICKY/],
  ['takes focus on loading a track', SERVICE_PATH, /QueuedAudioPlayer\(this/],
  ['deactivates the shared iOS session', SWIFT_PATH, /deactivateSession/],
  ['resolves the headset toggle itself', SWIFT_PATH, /\? EventType\.RemotePlay/],
])('the installed track player no longer %s', (_description, path, unpatchedCode) => {
  expect(unpatchedCode.test(readInstalledFile(path))).toBe(false);
});
