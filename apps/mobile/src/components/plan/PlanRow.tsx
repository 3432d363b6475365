import type { PlanOffer } from '@tactwell/core/plan';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme/tokens';
import { PLAN_LABELS } from './planLabels';

interface PlanRowProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanRow({ offer, isSelected, onSelect }: PlanRowProps) {
  const { name, period } = PLAN_LABELS[offer.plan];

  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${offer.displayPrice} per ${period}`}
      onPress={onSelect}
    >
      <Tile selected={isSelected} style={styles.row}>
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
      </Tile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.twoLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.block,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
