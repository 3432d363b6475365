import { createStore, type StoreApi } from 'zustand/vanilla';
import { copySong, type SkipReason } from '@/services/library/copySong';
import type { PickedFile } from '@/services/library/LibraryServices';
import type { SongDirectories } from '@/services/library/songDirectories';
import { logFailure } from '@/services/logging';
import type { StoreDependencies } from '../StoreDependencies';
import type { LibraryStore } from './libraryStore';
import { formatSongCount } from './songCount';

export interface SkippedFile {
  name: string;
  reason: SkipReason;
}

interface SongImportState {
  /** True from opening the picker until the last file is done. */
  isImporting: boolean;
  /** `fileNumber` counts from 1. Null until files are picked. */
  progress: { fileNumber: number; fileCount: number } | null;
}

interface SongImportActions {
  /** Deletes what an interrupted import left behind. */
  hydrateDeferred: () => Promise<void>;
  /** Opens the picker and imports the picked files. Resolves with those that were skipped. */
  importFiles: () => Promise<SkippedFile[]>;
}

export type SongImportStore = StoreApi<SongImportState & SongImportActions>;

export function createSongImportStore(
  { services, toast }: StoreDependencies,
  library: LibraryStore,
  songDirectories: SongDirectories,
): SongImportStore {
  const { filePicker, createId } = services;

  function deleteTemporaryCopies() {
    return filePicker
      .deleteTemporaryCopies()
      .catch((error: unknown) => logFailure('delete temporary copies', error));
  }

  /** Resolves with null if the file was imported. */
  async function importFile(file: PickedFile): Promise<SkipReason | null> {
    await library.getState().hydrateDeferred();
    const songId = createId();
    const result = await songDirectories.runTransaction(songId, async () => {
      const { sortedSongs: existingSongs, addSongs } = library.getState();
      const copy = await copySong(file, { songId, existingSongs, services });
      if (copy.type === 'copied') await addSongs([copy.song]);
      return copy;
    });
    if (result && result.type !== 'copied') return result;
    return library.getState().songsById.has(songId) ? null : { type: 'saveFailed' };
  }

  return createStore((set, get) => {
    async function importInSequence(files: PickedFile[]): Promise<SkippedFile[]> {
      const skippedFiles: SkippedFile[] = [];
      for (const [index, file] of files.entries()) {
        set({ progress: { fileNumber: index + 1, fileCount: files.length } });
        const reason = await importFile(file);
        if (reason) skippedFiles.push({ name: file.name, reason });
      }

      const songCount = files.length - skippedFiles.length;
      if (songCount > 0) toast.getState().showSuccess(`Imported ${formatSongCount(songCount)}`);
      return skippedFiles;
    }

    return {
      isImporting: false,
      progress: null,

      async hydrateDeferred() {
        await Promise.all([songDirectories.recoverTransactions(), deleteTemporaryCopies()]);
      },

      async importFiles() {
        if (get().isImporting) return [];
        set({ isImporting: true });
        try {
          return await importInSequence(await filePicker.pickAudioFiles());
        } catch (error) {
          logFailure('pick files', error);
          toast.getState().showError('Couldn’t open your files. Try again.');
          return [];
        } finally {
          await deleteTemporaryCopies();
          set({ isImporting: false, progress: null });
        }
      },
    };
  });
}
