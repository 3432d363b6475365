import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { ClickOptionsSheet } from './ClickOptionsSheet';
import { ClickOptionsSummary } from './ClickOptionsSummary';
import { describeClickOptions } from './settingLabels';

export function ClickOptionsButton({ isCompact }: { isCompact: boolean }) {
  const settings = useAppStore('metronome', (state) => state.settings);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const options = describeClickOptions(settings).map(({ caption, value }) => `${caption} ${value}`);

  return (
    <Touchable
      aria-label={`Click options: ${options.join(', ')}`}
      onPress={() => openOverlay(<ClickOptionsSheet />)}
    >
      <ClickOptionsSummary settings={settings} isCompact={isCompact} />
    </Touchable>
  );
}
