import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { SavedMixRow } from './SavedMixRow';

export function SavedMixList() {
  const mixes = useAppStore('savedMixes', (state) => state.mixes);

  return (
    <View>
      <SectionTitle title="Saved mixes" />
      {mixes.length === 0 && (
        <Text color="textSecondary">No mixes yet. Pick sounds and tap Save mix.</Text>
      )}
      <View style={styles.rows}>
        {mixes.map((mix) => (
          <SavedMixRow key={mix.id} mix={mix} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
});
