import type { LibraryServices } from '@/services/library/LibraryServices';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStorage } from './browserFileStorage';
import { LibraryPanel } from './LibraryPanel';
import { simulatedMediaLibrary } from './simulatedMediaLibrary';

export function createLibraryStandIns() {
  const services: LibraryServices = {
    filePicker: browserFilePicker,
    fileStorage: browserFileStorage,
    mediaLibrary: simulatedMediaLibrary,
    // The formats that Chromium decodes.
    playableFormats: ['MP3', 'AAC', 'M4A', 'WAV', 'FLAC', 'Ogg', 'WebM'],
  };
  return { services, panel: <LibraryPanel /> };
}
