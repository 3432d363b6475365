import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaywallActions } from '@/components/plan/PaywallActions';
import { PaywallIntro } from '@/components/plan/PaywallIntro';
import { PlanList } from '@/components/plan/PlanList';
import { useGoBackOnNewPlan } from '@/components/plan/useGoBackOnNewPlan';
import { useSelectedOffer } from '@/components/plan/useSelectedOffer';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { CappedFontScale, Text } from '@/components/ui/Text';
import type { StackParamList } from '@/routes';
import { spacing } from '@/theme/tokens';

type PaywallScreenProps = NativeStackScreenProps<StackParamList, 'Paywall'>;

export function PaywallScreen({ navigation, route }: PaywallScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const { selectedOffer, selectPlan } = useSelectedOffer();
  useGoBackOnNewPlan();

  return (
    <Screen testID="paywall" style={{ paddingBottom: bottom }}>
      <View style={styles.header}>
        <CappedFontScale>
          <Text role="heading" variant="heroTitle" style={styles.title}>
            Tactwell VIP
          </Text>
        </CappedFontScale>
        <IconButton icon={X} aria-label="Close" onPress={() => navigation.goBack()} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PaywallIntro limitedFeature={route.params?.limitedFeature} />
        <PlanList selectedPlan={selectedOffer?.plan} onSelect={selectPlan} />
      </ScrollView>
      <PaywallActions offer={selectedOffer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingLeft: spacing.page,
  },
  title: { flex: 1 },
  content: { gap: spacing.block, paddingHorizontal: spacing.page },
});
