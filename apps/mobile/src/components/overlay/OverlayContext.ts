import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** The id of the overlay's title, which is also the modal's accessibility label. */
export const OVERLAY_TITLE_ID = 'overlay-title';

interface CurrentOverlay {
  /** Animates from 0 (hidden) to 1 (shown). */
  progress: SharedValue<number>;
  closeOverlay: () => void;
}

export const OverlayContext = createContext<CurrentOverlay | null>(null);

/** Returns the overlay that contains the calling component. */
export function useCurrentOverlay(): CurrentOverlay {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useCurrentOverlay was called outside an overlay');
  return overlay;
}
