import { memo } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { fontFamilies, radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { BeatCellModel, BeatCellState } from './beatCells';

const UNACCENTED_HEIGHT_RATIO = 0.78;
const RING_WIDTH = 2;
const DOT_RADIUS = 2;
const MAX_DOT_SPACING = 7;
/** The distance from the numeral's baseline down to the subdivision dots. */
const DOT_OFFSET = 11;

const STATE_COLORS: Record<BeatCellState, { fill: ColorName; content: ColorName }> = {
  idle: { fill: 'containerOnSurface', content: 'textSecondary' },
  active: { fill: 'accent', content: 'surface' },
  countInPassed: { fill: 'warningContainer', content: 'warning' },
  countInActive: { fill: 'warningContainer', content: 'warning' },
};

interface BeatCellProps extends BeatCellModel {
  rowHeight: number;
  subdivision: number;
  isCompact: boolean;
}

export const BeatCell = memo(function BeatCell(props: BeatCellProps) {
  const { beatIndex, state, x, width, rowHeight, subdivision, isCompact } = props;
  const { colors } = useTheme();
  const contentColor = colors[STATE_COLORS[state].content];
  const isDownbeat = beatIndex === 0;
  const ringWidth = state === 'countInActive' ? RING_WIDTH : 0;
  const inset = props.inset + ringWidth / 2;

  const unaccentedHeight = rowHeight * UNACCENTED_HEIGHT_RATIO;
  const height = isDownbeat ? rowHeight : unaccentedHeight;
  const centerX = x + width / 2;
  const fontSize = Math.min(isCompact ? 12 : 17, width * 0.56);
  const dotCount = isCompact || subdivision === 1 ? 0 : subdivision;
  const dotSpacing = Math.min(MAX_DOT_SPACING, width / (dotCount + 1));
  const baselineY = rowHeight - unaccentedHeight / 2 + fontSize * (dotCount > 0 ? 0.05 : 0.35);
  const accentMarkY = (baselineY - fontSize * 0.7) / 2;

  return (
    <G testID={`beat-${state}`}>
      <Rect
        x={x + inset}
        y={rowHeight - height + inset}
        width={width - 2 * inset}
        height={height - 2 * inset}
        rx={Math.min(isCompact ? radii.cell : radii.tile, width / 3)}
        fill={colors[STATE_COLORS[state].fill]}
        stroke={colors.warning}
        strokeWidth={ringWidth}
      />
      {isDownbeat && (
        <Path
          d={`M ${centerX - 2} ${accentMarkY - 4} l 4 4 l -4 4`}
          fill="none"
          stroke={contentColor}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <Text
        x={centerX}
        y={baselineY}
        textAnchor="middle"
        fill={contentColor}
        fontFamily={isDownbeat ? fontFamilies.bold : fontFamilies.semiBold}
        fontSize={fontSize}
      >
        {beatIndex + 1}
      </Text>
      {Array.from({ length: dotCount }, (_, dotIndex) => (
        <Circle
          key={dotIndex}
          cx={centerX + (dotIndex - (dotCount - 1) / 2) * dotSpacing}
          cy={baselineY + DOT_OFFSET}
          r={Math.min(DOT_RADIUS, dotSpacing / 3)}
          fill={contentColor}
        />
      ))}
    </G>
  );
});
