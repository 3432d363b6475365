import type { Subdivision } from '@tactwell/core/metronome';
import Svg, { Ellipse, G, Rect, Text } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const BEAM_COUNTS: Record<Subdivision, number> = { 1: 0, 2: 1, 3: 1, 4: 2 };
const NOTE_SPACING = 8;
const STEM_X = 6;
const STEM_TOP = 8;
const STEM_WIDTH = 1.2;

interface SubdivisionNotesProps {
  subdivision: Subdivision;
  color: ColorName;
}

/** One beat in musical notation. */
export function SubdivisionNotes({ subdivision, color }: SubdivisionNotesProps) {
  const { colors } = useTheme();
  const beamWidth = (subdivision - 1) * NOTE_SPACING + STEM_WIDTH;

  return (
    <Svg aria-hidden width={subdivision * NOTE_SPACING} height={25} fill={colors[color]}>
      {Array.from({ length: subdivision }, (_, noteIndex) => (
        <G key={noteIndex} transform={`translate(${noteIndex * NOTE_SPACING} 0)`}>
          <Ellipse cx={4} cy={21} rx={3.3} ry={2.4} transform="rotate(-20 4 21)" />
          <Rect x={STEM_X} y={STEM_TOP} width={STEM_WIDTH} height={12.5} />
        </G>
      ))}
      {Array.from({ length: BEAM_COUNTS[subdivision] }, (_, beamIndex) => (
        <Rect
          key={beamIndex}
          x={STEM_X}
          y={STEM_TOP + 4 * beamIndex}
          width={beamWidth}
          height={2}
        />
      ))}
      {subdivision === 3 && (
        <Text
          x={STEM_X + beamWidth / 2}
          y={STEM_TOP - 1.5}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={8}
        >
          3
        </Text>
      )}
    </Svg>
  );
}
