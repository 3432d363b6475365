import { createHash } from 'node:crypto';

/** Android may return fewer bytes than requested. */
const MAX_READ_BYTES = 50_000;

/** Pass an earlier launch's `files` with another `rootUri` to simulate a moved app directory. */
export function createMemoryFileStorage({ files = new Map(), rootUri = 'file:///app' } = {}) {
  return {
    files,
    createDirectory: async () => {},
    getSize: async (path) => files.get(path).length,
    hashFile: async (path) => createHash('sha256').update(files.get(path)).digest('hex'),
    resolveUri: async (path) => (path.includes('://') ? path : `${rootUri}/${path}`),

    async deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },

    async readBytes(path, position, length) {
      const bytes = files.get(path);
      if (length === 0 || position + length > bytes.length) throw new RangeError('Invalid range');
      return bytes.subarray(position, position + Math.min(length, MAX_READ_BYTES));
    },

    async writeBytes(path, bytes) {
      files.set(path, bytes);
    },

    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
  };
}
