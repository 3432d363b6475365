import { SONGS_PER_CHUNK, songsRecord } from '@tactwell/core/library';
import { createSongDirectories } from '@/services/library/songDirectories';
import { openChunkedList } from '@/services/records/chunkedList';
import type { StoreDependencies } from '../StoreDependencies';
import { createLibraryStore } from './libraryStore';
import { createSongImportStore } from './songImportStore';
import { createSongScanStore } from './songScanStore';

export function createLibraryStores(dependencies: StoreDependencies) {
  const { records, services } = dependencies;
  const songList = openChunkedList(records, songsRecord, SONGS_PER_CHUNK);
  const songDirectories = createSongDirectories(records, services.fileStorage, songList);
  const library = createLibraryStore(dependencies, songList, songDirectories);
  return {
    library,
    songImport: createSongImportStore(dependencies, library, songDirectories),
    songScan: createSongScanStore(dependencies, library),
  };
}
