import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaywallActions } from '@/components/plan/PaywallActions';
import { PaywallIntro } from '@/components/plan/PaywallIntro';
import { PlanList } from '@/components/plan/PlanList';
import { useActivePlan } from '@/components/plan/useActivePlan';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import type { StackParamList } from '@/routes';
import { spacing } from '@/theme/tokens';

type PaywallScreenProps = NativeStackScreenProps<StackParamList, 'Paywall'>;

export function PaywallScreen({ navigation, route }: PaywallScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const offers = useAppStore('purchase', (state) => state.offers);
  const activePlan = useActivePlan();
  const [initialPlan] = useState(activePlan);
  const [selectedPlan, setSelectedPlan] = useState(activePlan ?? 'monthly');
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  // A purchase, a restore and an approved pending purchase all change the plan.
  useEffect(() => {
    if (activePlan !== null && activePlan !== initialPlan) navigation.goBack();
  }, [activePlan, initialPlan, navigation]);

  return (
    <Screen testID="paywall" style={{ paddingBottom: bottom }}>
      <IconButton
        icon={X}
        aria-label="Close"
        onPress={() => navigation.goBack()}
        style={styles.close}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PaywallIntro limitedFeature={route.params?.limitedFeature} />
        <PlanList selectedPlan={selectedOffer?.plan} onSelect={setSelectedPlan} />
      </ScrollView>
      <PaywallActions offer={selectedOffer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginTop: spacing.sm, marginRight: spacing.lg },
  content: { gap: spacing.block, paddingHorizontal: spacing.page },
});
