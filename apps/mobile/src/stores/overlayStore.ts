import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Overlay {
  id: number;
  /** A component that renders a `Sheet` or a `Dialog`. */
  element: ReactElement;
}

interface OverlayState {
  /** Only the first is shown: on Android, a modal opened while another closes gets no touches. */
  queue: Overlay[];
  /** Whether the first overlay is playing its exit animation. */
  isClosing: boolean;
}

interface OverlayActions {
  /** Shows `element` once all earlier overlays have closed. */
  openOverlay: (element: ReactElement) => void;
  /** Starts closing the overlay `id`, if it is the one shown. */
  closeOverlay: (id: number) => void;
  removeClosedOverlay: () => void;
}

export type OverlayStore = StoreApi<OverlayState & OverlayActions>;

export function createOverlayStore(): OverlayStore {
  let nextId = 0;
  return createStore((set, get) => ({
    queue: [],
    isClosing: false,

    openOverlay(element) {
      const { queue, isClosing } = get();
      const openOverlays = isClosing ? queue.slice(1) : queue;
      // A double tap must not queue the same overlay twice.
      if (openOverlays.some((overlay) => overlay.element.type === element.type)) return;
      set({ queue: [...queue, { id: nextId++, element }] });
    },

    closeOverlay(id) {
      if (get().queue[0]?.id === id) set({ isClosing: true });
    },

    removeClosedOverlay: () => set({ queue: get().queue.slice(1), isClosing: false }),
  }));
}
