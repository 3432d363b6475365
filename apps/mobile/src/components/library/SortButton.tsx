import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import { SORT_DIRECTION_LABELS, SORT_FIELD_LABELS } from './sortLabels';
import { SortSheet } from './SortSheet';

export function SortButton() {
  const { field, dir } = useAppStore('library', (state) => state.sort);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  return (
    <Button
      label={SORT_FIELD_LABELS[field]}
      aria-label={`Sort by ${SORT_FIELD_LABELS[field]}, ${SORT_DIRECTION_LABELS[dir]}`}
      variant="text"
      size="small"
      trailingIcon={dir === 'asc' ? ArrowUp : ArrowDown}
      onPress={() => openOverlay(<SortSheet />)}
    />
  );
}
