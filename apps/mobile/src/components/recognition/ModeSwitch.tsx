import type { ListeningMode } from '@tactwell/core/recognition';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { useAppStore } from '@/hooks/useAppStore';

const MODE_OPTIONS: SegmentOption<ListeningMode>[] = [
  { value: 'once', label: 'Once' },
  { value: 'keepListening', label: 'Keep Listening' },
];

export function ModeSwitch() {
  const mode = useAppStore('recognition', (state) => state.mode);
  const selectMode = useAppStore('recognition', (state) => state.selectMode);
  return (
    <SegmentedControl
      label="Listening mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={selectMode}
    />
  );
}
