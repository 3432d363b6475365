import { SORT_DIRECTIONS, SORT_FIELDS } from '@tactwell/core/library';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { SORT_DIRECTION_LABELS, SORT_FIELD_LABELS } from './sortLabels';

const FIELD_OPTIONS = SORT_FIELDS.map((value) => ({ value, label: SORT_FIELD_LABELS[value] }));
const DIRECTION_OPTIONS = SORT_DIRECTIONS.map((value) => ({
  value,
  label: SORT_DIRECTION_LABELS[value],
}));

export function SortSheet() {
  const sort = useAppStore('library', (state) => state.sort);
  const changeSort = useAppStore('library', (state) => state.changeSort);

  return (
    <Sheet title="Sort by">
      <SegmentedControl
        label="Sort by"
        options={FIELD_OPTIONS}
        value={sort.field}
        onChange={(field) => changeSort({ field })}
        style={styles.control}
      />
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={sort.dir}
        onChange={(dir) => changeSort({ dir })}
        style={styles.control}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: spacing.sm },
});
