import { createHash } from 'node:crypto';
import { NativeModules } from 'react-native';

/** Maps an absolute path or a `content://` URI to its bytes. */
export const files = new Map();
export const backupExcludedPaths = new Set();

function findPaths(path) {
  return [...files.keys()].filter((file) => `${file}/`.startsWith(`${path}/`));
}

function readFile(path) {
  if (!files.has(path)) throw new Error(`ENOENT: no such file, "${path}"`);
  return files.get(path);
}

NativeModules.ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: '/app/Caches',
    DocumentDirectoryPath: '/app/Documents',
    LibraryDirectoryPath: '/app/Library',
    TemporaryDirectoryPath: '/app/tmp',
  }),
  exists: async (path) => findPaths(path).length > 0,
  stat: async (path) => ({ size: readFile(path).length }),
  hash: async (path, algorithm) => createHash(algorithm).update(readFile(path)).digest('hex'),
  read: async (path, length, position) =>
    readFile(path).toString('base64', position, position + length),
  writeFile: async (path, base64) => void files.set(path, Buffer.from(base64, 'base64')),
  copyFile: async (source, destination) => void files.set(destination, readFile(source)),

  async moveFile(source, destination) {
    files.set(destination, readFile(source));
    files.delete(source);
  },

  async mkdir(path, options) {
    if (options.NSURLIsExcludedFromBackupKey) backupExcludedPaths.add(path);
  },

  async readDir(directory) {
    const names = findPaths(directory).map((path) => path.slice(directory.length).split('/')[1]);
    return [...new Set(names)].map((name) => ({ name, path: `${directory}/${name}` }));
  },

  async unlink(path) {
    const paths = findPaths(path);
    if (paths.length === 0) throw new Error(`ENOENT: no such file or directory, "${path}"`);
    for (const file of paths) files.delete(file);
  },
};
