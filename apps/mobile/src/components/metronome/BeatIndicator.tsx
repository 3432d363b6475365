import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '@/hooks/useAppStore';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/tokens';
import { BeatCell } from './BeatCell';
import { listBeatCells } from './beatCells';
import type { MetronomeLayout } from './metronomeLayout';
import { StatusLine } from './StatusLine';
import { useBeatPosition } from './useBeatPosition';

/** The status line and the row of beats. Nothing else re-renders on a beat. */
export function BeatIndicator({ layout }: { layout: MetronomeLayout }) {
  const { isCompact, indicatorHeight } = layout;
  const settings = useAppStore(
    'metronome',
    useShallow(({ settings: { beatsPerBar, subdivision } }) => ({ beatsPerBar, subdivision })),
  );
  const position = useBeatPosition();
  const [size, handleLayout] = useLayoutSize();
  // While a change waits for its beat or bar, the row shows what is audible.
  const { beatsPerBar, subdivision } = position?.pattern ?? settings;

  return (
    <View testID="beat-indicator" style={{ gap: isCompact ? spacing.xs : spacing.lg }}>
      <StatusLine position={position} isCompact={isCompact} />
      <View aria-hidden onLayout={handleLayout} style={{ height: indicatorHeight }}>
        {size && (
          <Svg width={size.width} height={indicatorHeight}>
            {listBeatCells(beatsPerBar, position, size.width).map((cell) => (
              <BeatCell
                key={cell.beatIndex}
                {...cell}
                rowHeight={indicatorHeight}
                subdivision={subdivision}
                isCompact={isCompact}
              />
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
}
