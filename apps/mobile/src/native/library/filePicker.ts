import * as fs from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '@/services/library/LibraryServices';
import { getAbsolutePath } from './fileStorage';

// Android's providers give the last two types to Ogg files and to files without an extension.
const FILE_TYPES =
  Platform.OS === 'android'
    ? [types.audio, 'application/ogg', 'application/octet-stream']
    : [types.audio];

/** Android grants access to the original. iOS hands over a temporary copy, which can be moved. */
function copyPickedFile(uri: string, path: string): Promise<void> {
  return Platform.OS === 'android'
    ? fs.copyFile(uri, getAbsolutePath(path))
    : fs.moveFile(decodeURIComponent(uri), getAbsolutePath(path));
}

export const filePicker: FilePicker = {
  async pickAudioFiles() {
    try {
      const files = await pick({ type: FILE_TYPES, allowMultiSelection: true });
      return files.map(({ uri, name, size }) => ({
        name: name ?? 'Untitled',
        size: size ?? 0,
        copyTo: (path) => copyPickedFile(uri, path),
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },

  async deleteTemporaryCopies() {
    if (Platform.OS === 'android') return;

    const entries = await fs.readDir(fs.TemporaryDirectoryPath);
    const inbox = entries.find(({ name }) => name.endsWith('-Inbox'));
    if (!inbox) return;
    for (const { path } of await fs.readDir(inbox.path)) await fs.unlink(path);
  },
};
