import type { Plan } from '@tactwell/core/plan';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme/tokens';
import { PlanRow } from './PlanRow';

interface PlanListProps {
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ selectedPlan, onSelect }: PlanListProps) {
  const offers = useAppStore('purchase', (state) => state.offers);
  const offersStatus = useAppStore('purchase', (state) => state.offersStatus);
  const loadOffers = useAppStore('purchase', (state) => state.loadOffers);

  useEffect(() => {
    void loadOffers();
  }, [loadOffers]);

  if (offersStatus === 'loading') {
    return (
      <Card style={styles.status}>
        <Spinner label="Loading prices" />
      </Card>
    );
  }

  if (offersStatus === 'failed') {
    return (
      <Card style={styles.status}>
        <Text color="textSecondary" style={styles.message}>
          Couldn’t load prices from the store. Check your connection.
        </Text>
        <Button label="Retry" onPress={() => void loadOffers()} style={styles.retry} />
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {offers.map((offer) => (
        <PlanRow
          key={offer.plan}
          offer={offer}
          isSelected={offer.plan === selectedPlan}
          onSelect={() => onSelect(offer.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  // As tall as the three rows, so that nothing moves when they arrive.
  status: {
    minHeight: 3 * sizes.twoLineRow + 2 * spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.block,
    padding: spacing.section,
  },
  message: { textAlign: 'center' },
  retry: { minWidth: 120 },
});
