import { DAILY_USE_LIMIT, FEATURES } from '@tactwell/core/usage';
import { useEffect } from 'react';
import { CardSection } from '@/components/ui/CardSection';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/hooks/useAppStore';
import { FEATURE_LABELS } from './planLabels';

export function UsageSection() {
  const isVip = useAppStore('entitlement', (state) => state.isVip);
  const counts = useAppStore('usage', (state) => state.usage.counts);
  const refreshDate = useAppStore('usage', (state) => state.refreshDate);

  useEffect(refreshDate, [refreshDate]);

  return (
    <CardSection title="Today">
      {FEATURES.map((feature) => (
        <ListRow
          key={feature}
          testID={`usage-${feature}`}
          label={FEATURE_LABELS[feature]}
          value={isVip ? 'Unlimited' : `${counts[feature]} of ${DAILY_USE_LIMIT}`}
        />
      ))}
    </CardSection>
  );
}
