import type { TrackLinks } from '@tactwell/core/api';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';

const LINK_LABELS = [
  ['appleMusic', 'Apple Music'],
  ['shazam', 'Shazam'],
  ['youtube', 'YouTube'],
] as const;

export function TrackLinkButtons({ links }: { links: TrackLinks }) {
  const stopListening = useAppStore('recognition', (state) => state.stopListening);
  const openLink = useAppStore('system', (state) => state.openLink);
  const presentLinks = LINK_LABELS.flatMap(([service, label]) => {
    const url = links[service];
    return url === undefined ? [] : [{ label, url }];
  });
  if (presentLinks.length === 0) return null;

  function handleOpen(url: string) {
    // iOS shows the in-app browser without blurring the screen or backgrounding the app.
    stopListening();
    openLink(url);
  }

  return (
    <View style={styles.row}>
      {presentLinks.map(({ label, url }) => (
        <Button
          key={label}
          label={label}
          size="small"
          trailingIcon={ArrowUpRight}
          onPress={() => handleOpen(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
