import { CardSection } from '@/components/ui/CardSection';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { PLAN_LABELS } from './planLabels';
import { useActivePlan } from './useActivePlan';

function ExpiryRow() {
  const expiresAt = useAppStore('entitlement', (state) => state.entitlement.expiresAt);
  if (expiresAt === null) return <ListRow label="Renews" value="Automatically" />;

  const dateFormat = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  return (
    <ListRow
      label="Expires or renews"
      value={new Date(expiresAt).toLocaleDateString(undefined, dateFormat)}
    />
  );
}

export function VipSection() {
  const navigation = useAppNavigation();
  const restorePurchases = useAppStore('purchase', (state) => state.restorePurchases);
  const openSubscriptionSettings = useAppStore(
    'purchase',
    (state) => state.openSubscriptionSettings,
  );
  const isRestoring = useAppStore('purchase', (state) => state.activeOperation === 'restore');
  const plan = useActivePlan();

  return (
    <CardSection title="VIP">
      <ListRow
        testID="vip-status"
        label="Status"
        value={plan ? `VIP · ${PLAN_LABELS[plan].name}` : 'Free plan'}
      />
      {plan && <ExpiryRow />}
      <ListRow
        label={plan ? 'Change plan' : 'Get VIP'}
        color="accent"
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow label="Manage subscription" color="accent" onPress={openSubscriptionSettings} />
      <ListRow
        label="Restore purchases"
        color="accent"
        loading={isRestoring}
        onPress={() => void restorePurchases()}
      />
    </CardSection>
  );
}
