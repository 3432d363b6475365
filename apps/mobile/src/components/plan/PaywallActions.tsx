import type { PlanOffer } from '@tactwell/core/plan';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CappedFontScale, Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { PLAN_LABELS } from './planLabels';
import { useActivePlan } from './useActivePlan';

export function PaywallActions({ offer }: { offer: PlanOffer | undefined }) {
  const purchasePlan = useAppStore('purchase', (state) => state.purchasePlan);
  const restorePurchases = useAppStore('purchase', (state) => state.restorePurchases);
  const config = useAppStore('system', (state) => state.config);
  const openLink = useAppStore('system', (state) => state.openLink);
  const activeOperation = useAppStore('purchase', (state) => state.activeOperation);
  const isCurrentPlan = useActivePlan() === offer?.plan;

  return (
    <CappedFontScale>
      <View style={styles.actions}>
        {offer && (
          <Text variant="caption" weight="regular" color="textSecondary" style={styles.terms}>
            Renews automatically at {offer.displayPrice} per {PLAN_LABELS[offer.plan].period} until
            you cancel. Cancel any time in your store account.
          </Text>
        )}
        <Button
          label={isCurrentPlan ? 'Your current plan' : 'Subscribe'}
          variant="primary"
          size="large"
          disabled={!offer || isCurrentPlan}
          loading={activeOperation === 'purchase'}
          onPress={() => offer && void purchasePlan(offer.plan)}
        />
        <View style={styles.links}>
          <Button
            label="Restore"
            variant="text"
            size="small"
            loading={activeOperation === 'restore'}
            onPress={() => void restorePurchases()}
          />
          {Object.entries({ Terms: config.termsUrl, Privacy: config.privacyUrl }).map(
            ([label, url]) => (
              <Button
                key={label}
                label={label}
                accessibilityRole="link"
                variant="text"
                size="small"
                onPress={() => openLink(url)}
              />
            ),
          )}
        </View>
      </View>
    </CappedFontScale>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.xs },
  terms: { marginBottom: spacing.md, textAlign: 'center' },
  links: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
