import type { Song } from '@tactwell/core/library';
import { clamp } from '@tactwell/core/math';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSongArtwork } from '@/components/library/useSongArtwork';
import { Artwork } from '@/components/ui/Artwork';
import { spacing } from '@/theme/tokens';

const MIN_SIZE = 120;
const MAX_SIZE = 300;
/** The rest of the sheet and the scrim above it, at the default text size. */
const RESERVED_HEIGHT = 420;

/** Shrinks on a small screen, so that the sheet's controls fit without scrolling. */
export function NowPlayingArtwork({ song }: { song: Song }) {
  const { width, height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const availableHeight = height - bottom - RESERVED_HEIGHT * Math.max(fontScale, 1);
  const availableSize = Math.min(availableHeight, width - 2 * spacing.page);
  return <Artwork uri={useSongArtwork(song)} size={clamp(availableSize, MIN_SIZE, MAX_SIZE)} />;
}
