import { DAILY_USE_LIMIT, type Feature } from '@tactwell/core/usage';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { Notice } from './Notice';
import { FEATURE_LABELS } from './planLabels';

const BENEFITS = ['No daily cap on any tool', 'No ads'];

export function PaywallIntro({ limitedFeature }: { limitedFeature?: Feature }) {
  const isPurchasePending = useAppStore('purchase', (state) => state.isPurchasePending);

  return (
    <>
      {isPurchasePending && (
        <Notice
          icon={Hourglass}
          message="Your purchase is pending. VIP starts as soon as the store approves it."
        />
      )}
      {limitedFeature && !isPurchasePending && (
        <Notice
          icon={CircleAlert}
          message={`You’ve reached today’s limit of ${DAILY_USE_LIMIT} free ${FEATURE_LABELS[limitedFeature]} uses. It resets at midnight.`}
        />
      )}
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon icon={Check} color="accent" />
            <Text weight="medium" style={styles.benefitText}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.md, paddingVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  benefitText: { flex: 1 },
});
