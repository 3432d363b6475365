import { useShallow } from 'zustand/react/shallow';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { ClickOptionsSheet } from './ClickOptionsSheet';
import { ClickOptionsSummary } from './ClickOptionsSummary';
import { describeClickOptions } from './settingLabels';

export function ClickOptionsButton({ isCompact }: { isCompact: boolean }) {
  const options = useAppStore(
    'metronome',
    useShallow(({ settings: { bpm, ...clickOptions } }) => clickOptions),
  );
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const descriptions = describeClickOptions(options).map(
    ({ caption, value }) => `${caption} ${value}`,
  );

  return (
    <Touchable
      aria-label={`Click options: ${descriptions.join(', ')}`}
      onPress={() => openOverlay(<ClickOptionsSheet />)}
    >
      <ClickOptionsSummary options={options} isCompact={isCompact} />
    </Touchable>
  );
}
