import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { Artwork } from './Artwork';
import { Text } from './Text';

interface TrackSummaryProps extends PropsWithChildren {
  title: string;
  artist: string;
  artworkUri: string | undefined;
  artworkSize?: number;
  titleColor?: ColorName;
  /** Text at the row's end, after any `children`, such as a duration. */
  detail?: string;
}

/** The content of a song row, a history row or the mini player. */
export function TrackSummary({
  title,
  artist,
  artworkUri,
  artworkSize = 48,
  titleColor,
  detail,
  children,
}: TrackSummaryProps) {
  return (
    <View style={styles.row}>
      <Artwork uri={artworkUri} size={artworkSize} />
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {artist}
        </Text>
      </View>
      {children}
      {detail !== undefined && (
        <Text variant="detail" color="textTertiary" tabular>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.twoLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.block,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
