import { PRESET_SLOTS } from '@tactwell/core/presets';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { EmptySlot } from './EmptySlot';
import { PresetTile } from './PresetTile';

export function PresetRow({ isCompact }: { isCompact: boolean }) {
  const presets = useAppStore('presets', (state) => state.presets);

  return (
    <View>
      {!isCompact && (
        <SectionTitle title="Presets" detail={`${presets.length} of ${PRESET_SLOTS.length}`} />
      )}
      <View style={[styles.slots, { minHeight: isCompact ? 52 : 64 }]}>
        {PRESET_SLOTS.map((slot) => {
          const preset = presets.find((candidate) => candidate.slot === slot);
          return preset ? (
            <PresetTile key={slot} preset={preset} />
          ) : (
            <EmptySlot key={slot} slot={slot} />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: spacing.sm },
});
