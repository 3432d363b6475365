import type { TrackDetails } from '@tactwell/core/api';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { TrackLinkButtons } from './TrackLinkButtons';

export function MatchDetails({ track }: { track: TrackDetails }) {
  return (
    <View style={styles.container}>
      <View accessible style={styles.summary}>
        <Artwork uri={track.coverUrl} size={72} />
        <View style={styles.text}>
          <Text variant="sectionTitle" numberOfLines={3}>
            {track.title}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {track.artist}
          </Text>
          {track.album !== undefined && (
            <Text variant="detail" color="textTertiary" numberOfLines={2}>
              {track.album}
            </Text>
          )}
        </View>
      </View>
      <TrackLinkButtons links={track.links} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  text: { flex: 1, gap: spacing.xxs },
});
