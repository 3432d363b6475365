import { SOUND_IDS } from '@tactwell/core/mixer';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { SoundTile } from './SoundTile';

export function SoundGrid() {
  return (
    <View style={styles.grid}>
      {SOUND_IDS.map((soundId) => (
        <SoundTile key={soundId} soundId={soundId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
