import { vi } from 'vitest';
import { createMemoryFileStorage } from './memoryFileStorage.ts';

export function createLibraryFakes() {
  return {
    filePicker: {
      pickAudioFiles: vi.fn(async () => []),
      deleteTemporaryCopies: vi.fn(async () => {}),
    },
    fileStorage: createMemoryFileStorage(),
    mediaLibrary: {
      listAssets: vi.fn(async () => ({ assets: [], restrictedCount: 0 })),
      getArtworkUri: vi.fn(async () => null),
    },
    playableFormats: ['MP3', 'M4A', 'WAV', 'FLAC'],
  };
}
