import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStorage } from '@/services/library/LibraryServices';

export function getAbsolutePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

export const fileStorage: FileStorage = {
  createDirectory: (path) =>
    fs.mkdir(getAbsolutePath(path), { NSURLIsExcludedFromBackupKey: true }),

  async deleteDirectory(path) {
    if (await fs.exists(getAbsolutePath(path))) await fs.unlink(getAbsolutePath(path));
  },

  getSize: async (path) => (await fs.stat(getAbsolutePath(path))).size,

  readBytes: async (path, position, length) =>
    toByteArray(await fs.read(getAbsolutePath(path), length, position, 'base64')),

  writeBytes: (path, bytes) => fs.writeFile(getAbsolutePath(path), fromByteArray(bytes), 'base64'),

  moveFile: (sourcePath, destinationPath) =>
    fs.moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),

  hashFile: (path) => fs.hash(getAbsolutePath(path), 'sha256'),

  resolveUri: (pathOrUri) =>
    Promise.resolve(
      pathOrUri.includes('://') ? pathOrUri : encodeURI(`file://${getAbsolutePath(pathOrUri)}`),
    ),
};
