// music-metadata needs TextDecoder, which Hermes lacks.
import '@bacons/text-decoder/install';
import mediaLibrary from '@tactwell/media-library';
import type { LibraryServices } from '@/services/library/LibraryServices';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { getPlayableFormats } from './playableFormats';

export function createLibraryServices(): LibraryServices {
  return { filePicker, fileStorage, mediaLibrary, playableFormats: getPlayableFormats() };
}
