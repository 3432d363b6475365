// Imports through the phone adapters and their libraries' own JavaScript, over fake native modules.

import { describe, expect, it, vi } from 'vitest';
import { backupExcludedPaths, files } from '../phone/fakes/fileSystem.js';
import '../phone/fakes/documentPicker.js';
import { launchStores } from '../support/launchStores.ts';
import { getSongs, getToastMessage } from './libraryStoreActions.ts';
import { readSample } from './samples.ts';

const reactNative = vi.hoisted(() => ({
  NativeModules: {},
  Platform: { OS: 'ios', select: (options) => options[reactNative.Platform.OS] ?? options.default },
  TurboModuleRegistry: { getEnforcing: (name) => reactNative.NativeModules[name] },
}));

vi.mock('react-native', () => reactNative);
// Vitest applies mocks only inside a dependency that it compiles, so these load the TypeScript.
vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('../../node_modules/@dr.pogodin/react-native-fs/src/index.ts'),
);
vi.mock(
  '@react-native-documents/picker',
  () => import('../../node_modules/@react-native-documents/picker/src/index.ts'),
);

const FILE_NAME = 'étude #1 100%.flac';
const IOS_COPY_PATH = `/app/tmp/app.tactwell-Inbox/${FILE_NAME}`;
const ANDROID_URI = `content://documents/primary%3A${encodeURIComponent(FILE_NAME)}`;
const PICKED_FILES = {
  android: { path: ANDROID_URI, uri: ANDROID_URI },
  ios: { path: IOS_COPY_PATH, uri: `file://${encodeURI(IOS_COPY_PATH).replace('#', '%23')}` },
};

async function launchOn(platform) {
  reactNative.Platform.OS = platform;
  const { filePicker } = await import('@/native/library/filePicker');
  const { fileStorage } = await import('@/native/library/fileStorage');
  return launchStores({ filePicker, fileStorage });
}

async function importOn(platform) {
  const app = await launchOn(platform);
  const { path, uri } = PICKED_FILES[platform];
  files.set(path, readSample('etude.flac'));
  vi.spyOn(reactNative.NativeModules.RNDocumentPicker, 'pick').mockResolvedValueOnce([
    { uri, name: FILE_NAME, nativeType: 'audio/flac', size: null },
  ]);
  await app.songImport.getState().importFiles();
  const [song] = getSongs(app);
  return { library: app.library.getState(), song, directory: `/app/Documents/songs/${song.id}` };
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  it('plays an imported song from its copy in app storage', async () => {
    const { library, song, directory } = await importOn(platform);
    expect(await library.getPlaybackUri(song)).toBe(`file://${directory}/audio.flac`);
    expect(files.get(`${directory}/audio.flac`).equals(readSample('etude.flac'))).toBe(true);
  });

  it('writes the embedded artwork as an image', async () => {
    const { directory } = await importOn(platform);
    expect(files.get(`${directory}/artwork.png`).toString('latin1', 0, 4)).toBe('\x89PNG');
  });

  it('deletes the files of a deleted song', async () => {
    const { library, song, directory } = await importOn(platform);
    await library.deleteSong(song.id);
    expect([...files.keys()].filter((path) => path.startsWith(directory))).toEqual([]);
  });

  it('shows no message when the picker is cancelled', async () => {
    const app = await launchOn(platform);
    await app.songImport.getState().importFiles();
    expect(getToastMessage(app)).toBeUndefined();
  });
});

it('excludes an imported song from iCloud backups', async () => {
  const { directory } = await importOn('ios');
  expect(backupExcludedPaths).toContain(directory);
});

it('deletes the copies that iOS made for an interrupted import', async () => {
  files.set(IOS_COPY_PATH, Buffer.alloc(1));
  await launchOn('ios');
  expect(files.has(IOS_COPY_PATH)).toBe(false);
});
