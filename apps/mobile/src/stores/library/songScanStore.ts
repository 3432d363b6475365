import { createScannedSong, findNewAssets, type MediaAsset } from '@tactwell/core/library';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { logFailure } from '@/services/logging';
import type { StoreDependencies } from '../StoreDependencies';
import type { LibraryStore } from './libraryStore';
import { formatSongCount } from './songCount';

interface SongScanState {
  isScanning: boolean;
}

interface SongScanActions {
  /** Asks for permission, then adds the phone's songs that are not in the library. */
  scanDevice: () => Promise<{ isPermissionDenied: boolean }>;
}

export type SongScanStore = StoreApi<SongScanState & SongScanActions>;

function formatScanResult(addedCount: number, restrictedCount: number): string {
  const result = addedCount > 0 ? `Added ${formatSongCount(addedCount)}` : 'No new songs found';
  if (restrictedCount === 0) return result;
  return `${result}. Skipped ${formatSongCount(restrictedCount)}: protected or not downloaded.`;
}

export function createSongScanStore(
  { services, toast }: StoreDependencies,
  library: LibraryStore,
): SongScanStore {
  const { permissions, mediaLibrary, createId, getCurrentDate } = services;

  // A generator, so that a large scan's work is spread between its storage writes.
  function* generateSongs(assets: MediaAsset[]) {
    const addedAt = getCurrentDate().getTime();
    for (const asset of assets) yield createScannedSong(asset, createId(), addedAt);
  }

  async function addNewAssets() {
    const { assets, restrictedCount } = await mediaLibrary.listAssets();
    await library.getState().hydrateDeferred();
    const { sortedSongs, addSongs } = library.getState();
    const newAssets = findNewAssets(assets, sortedSongs);
    if (await addSongs(generateSongs(newAssets))) {
      toast.getState().showSuccess(formatScanResult(newAssets.length, restrictedCount));
    }
  }

  return createStore((set, get) => ({
    isScanning: false,

    async scanDevice() {
      if (get().isScanning) return { isPermissionDenied: false };
      set({ isScanning: true });
      try {
        const isGranted = await permissions.requestPermission('mediaLibrary');
        if (isGranted) await addNewAssets();
        return { isPermissionDenied: !isGranted };
      } catch (error) {
        logFailure('scan the media library', error);
        toast.getState().showError('Couldn’t scan this phone. Try again.');
        return { isPermissionDenied: false };
      } finally {
        set({ isScanning: false });
      }
    },
  }));
}
