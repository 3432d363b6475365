import type { RecognizedTrack } from '@tactwell/core/api';
import { sortNewestFirst } from '@tactwell/core/collections';
import {
  createMatch,
  historyRecord,
  MATCHES_PER_CHUNK,
  type RecognitionMatch,
} from '@tactwell/core/recognition';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openChunkedList } from '@/services/records/chunkedList';
import type { StoreDependencies } from '../StoreDependencies';

interface HistoryState {
  isLoaded: boolean;
  /** Newest first. */
  matches: RecognitionMatch[];
}

/** Each action that writes resolves with whether it was saved. */
interface HistoryActions {
  hydrateDeferred: () => Promise<void>;
  addMatch: (track: RecognizedTrack, recordedAt: Date) => Promise<boolean>;
  deleteMatch: (id: string) => Promise<boolean>;
  clearMatches: () => Promise<boolean>;
}

export type HistoryStore = StoreApi<HistoryState & HistoryActions>;

export function createHistoryStore({ records, services }: StoreDependencies): HistoryStore {
  const matchList = openChunkedList(records, historyRecord, MATCHES_PER_CHUNK);

  return createStore((set) => {
    function publishMatches() {
      const matches = sortNewestFirst(matchList.getItems(), (match) => match.recognizedAt);
      set({ isLoaded: true, matches });
    }

    return {
      isLoaded: false,
      matches: [],

      hydrateDeferred: () => matchList.load().then(publishMatches),

      addMatch(track, recordedAt) {
        const match = createMatch(track, services.createId(), recordedAt);
        return matchList.append([match]).finally(publishMatches);
      },

      deleteMatch: (id) => matchList.remove(id).finally(publishMatches),
      clearMatches: () => matchList.clear().finally(publishMatches),
    };
  });
}
