import { View, type ViewProps } from 'react-native';
import { radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Card } from './Card';

interface TileProps extends ViewProps {
  selected?: boolean;
}

/** A small card. Its selection ring is drawn over the border, so selecting it moves nothing. */
export function Tile({ selected = false, style, children, ...props }: TileProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.tile, selected && styles.selected, style]} {...props}>
      {selected && <View style={styles.ring} />}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: radii.tile },
  selected: { borderColor: colors.accentStroke, backgroundColor: colors.accentContainer },
  ring: {
    position: 'absolute',
    inset: -1,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.accentStroke,
    pointerEvents: 'none',
  },
}));
