import { matchesLayers, type Mix } from '@tactwell/core/mixer';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { getLongPressMenuProps } from '@/components/ui/getLongPressMenuProps';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme/tokens';
import { formatLayers } from './formatLayers';
import { SavedMixSheet } from './SavedMixSheet';

export function SavedMixRow({ mix }: { mix: Mix }) {
  const { name, layers } = mix;
  const isLoaded = useAppStore('mixer', (state) => matchesLayers(state.channels, layers));
  const loadLayers = useAppStore('mixer', (state) => state.loadLayers);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  const labelParts = [name, formatLayers(layers, ', ')];
  if (isLoaded) labelParts.push('loaded');

  function openSheet() {
    openOverlay(<SavedMixSheet mix={mix} />);
  }

  return (
    <Tile style={styles.row}>
      <Touchable
        aria-label={labelParts.join(', ')}
        onPress={() => loadLayers(layers)}
        {...getLongPressMenuProps(openSheet)}
        style={styles.loadButton}
      >
        <View style={styles.labels}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {formatLayers(layers)}
          </Text>
        </View>
        {isLoaded && <Icon icon={Check} color="accent" />}
      </Touchable>
      <IconButton icon={Ellipsis} aria-label={`Rename or delete ${name}`} onPress={openSheet} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.twoLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  loadButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.card,
  },
  labels: { flex: 1 },
});
