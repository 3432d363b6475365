import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStorage } from '@/services/library/LibraryServices';

const HASH_BLOCK_BYTES = 16 * 1024 * 1024;

const fileTable = createStore('tactwell-files', 'files');
const objectUrlByPath = new Map<string, string>();

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, fileTable);
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, fileTable);
  if (!blob) throw new Error(`No file at "${path}"`);
  return blob;
}

export async function deleteFiles(pathPrefix: string): Promise<void> {
  const paths = (await keys<string>(fileTable)).filter((path) => path.startsWith(pathPrefix));
  await delMany(paths, fileTable);
  for (const path of paths) objectUrlByPath.delete(path);
}

export const browserFileStorage: FileStorage = {
  createDirectory: () => Promise.resolve(),
  deleteDirectory: (path) => deleteFiles(`${path}/`),
  getSize: async (path) => (await readBlob(path)).size,
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),

  async readBytes(path, position, length) {
    const blob = await readBlob(path);
    return new Uint8Array(await blob.slice(position, position + length).arrayBuffer());
  },

  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await del(sourcePath, fileTable);
  },

  // Web Crypto has no streaming digest, so each block is hashed with the digest before it.
  async hashFile(path) {
    const blob = await readBlob(path);
    let digest = new ArrayBuffer(0);
    for (let start = 0; start < blob.size; start += HASH_BLOCK_BYTES) {
      const block = new Blob([digest, blob.slice(start, start + HASH_BLOCK_BYTES)]);
      digest = await crypto.subtle.digest('SHA-256', await block.arrayBuffer());
    }
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },

  // As on a phone, a missing file has a URI, which fails to play.
  async resolveUri(path) {
    const blob = await get<Blob>(path, fileTable);
    if (!blob) return 'data:,';

    const url = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlByPath.set(path, url);
    return url;
  },
};
