import type { PlanOffer } from '@tactwell/core/plan';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { PLAN_LABELS } from './planLabels';

interface PlanRowProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanRow({ offer, isSelected, onSelect }: PlanRowProps) {
  const styles = useStyles();
  const { name, period } = PLAN_LABELS[offer.plan];

  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${offer.displayPrice} per ${period}`}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'outline'} />
      <Text variant="rowTitle" color={isSelected ? 'accent' : 'textPrimary'} style={styles.name}>
        {name}
      </Text>
      <View style={styles.price}>
        <Text variant="sectionTitle">{offer.displayPrice}</Text>
        <Text variant="caption" color="textSecondary">
          per {period}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.block,
    paddingHorizontal: spacing.card,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.card - 1,
    borderWidth: 2,
    borderColor: colors.accentStroke,
    backgroundColor: colors.accentContainer,
  },
  name: { flex: 1 },
  price: { alignItems: 'flex-end' },
}));
