import { sizes, spacing } from '@/theme/tokens';

const MIN_TALL_HEIGHT = 620;

export interface MetronomeLayout {
  isCompact: boolean;
  blockGap: number;
  indicatorHeight: number;
  numeralSize: number;
  stepButtonSize: number;
}

const COMPACT_LAYOUT: MetronomeLayout = {
  isCompact: true,
  blockGap: spacing.md,
  indicatorHeight: 36,
  numeralSize: 56,
  stepButtonSize: 52,
};

const REGULAR_LAYOUT: MetronomeLayout = {
  isCompact: false,
  blockGap: spacing.block,
  indicatorHeight: 64,
  numeralSize: 84,
  stepButtonSize: 56,
};

const TALL_LAYOUT: MetronomeLayout = { ...REGULAR_LAYOUT, indicatorHeight: 84 };

/** `bodyHeight` is the space between the header and the mini player or tab bar. */
export function getMetronomeLayout(bodyHeight: number): MetronomeLayout {
  if (bodyHeight < sizes.minRegularBodyHeight) return COMPACT_LAYOUT;
  return bodyHeight < MIN_TALL_HEIGHT ? REGULAR_LAYOUT : TALL_LAYOUT;
}
