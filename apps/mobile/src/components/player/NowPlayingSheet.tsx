import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { ModeButton } from './ModeButton';
import { NowPlayingArtwork } from './NowPlayingArtwork';
import { PlayPauseButton, SkipButton } from './PlaybackButtons';
import { SeekBar } from './SeekBar';
import { useCurrentSong } from './useCurrentSong';

const SKIP_BUTTON_SIZE = 56;
const PLAY_BUTTON_SIZE = 72;
const ICON_SIZE = 28;

export function NowPlayingSheet() {
  const song = useCurrentSong();

  return (
    <Sheet title="Now Playing">
      {song && (
        <View style={styles.content}>
          <View style={styles.artwork}>
            <NowPlayingArtwork song={song} />
          </View>
          <View>
            <Text variant="sheetTitle" numberOfLines={2} style={styles.centeredText}>
              {song.title}
            </Text>
            <Text color="textSecondary" numberOfLines={1} style={styles.centeredText}>
              {song.artist}
            </Text>
          </View>
          <SeekBar key={song.id} durationMs={song.durationMs} />
          <View style={styles.buttons}>
            <SkipButton to="previous" size={SKIP_BUTTON_SIZE} iconSize={ICON_SIZE} />
            <PlayPauseButton
              size={PLAY_BUTTON_SIZE}
              iconSize={ICON_SIZE}
              color="onAccentFill"
              backgroundColor="accentFill"
            />
            <SkipButton to="next" size={SKIP_BUTTON_SIZE} iconSize={ICON_SIZE} />
          </View>
          <ModeButton />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  artwork: { alignItems: 'center', marginTop: spacing.xs, marginBottom: spacing.block },
  centeredText: { textAlign: 'center' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.section,
    marginBottom: spacing.md,
  },
});
