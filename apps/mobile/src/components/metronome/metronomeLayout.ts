import type { HeightClass } from '@/components/layout/MeasuredBody';
import { spacing } from '@/theme/tokens';

export interface MetronomeLayout {
  isCompact: boolean;
  blockGap: number;
  indicatorHeight: number;
  numeralSize: number;
  stepButtonSize: number;
}

const REGULAR_LAYOUT: MetronomeLayout = {
  isCompact: false,
  blockGap: spacing.block,
  indicatorHeight: 64,
  numeralSize: 84,
  stepButtonSize: 56,
};

export const METRONOME_LAYOUTS: Record<HeightClass, MetronomeLayout> = {
  compact: {
    isCompact: true,
    blockGap: spacing.md,
    indicatorHeight: 36,
    numeralSize: 56,
    stepButtonSize: 52,
  },
  regular: REGULAR_LAYOUT,
  tall: { ...REGULAR_LAYOUT, indicatorHeight: 84 },
};
