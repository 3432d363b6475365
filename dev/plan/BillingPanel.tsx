import { PLANS, type Plan } from '@tactwell/core/plan';
import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import type { SimulatedBilling } from './simulatedBilling';

const PURCHASE_OUTCOMES = ['completed', 'pending', 'cancelled'] as const;

export function BillingPanel({ billing }: { billing: SimulatedBilling }) {
  const { subscription, purchaseOutcome, isReachable, settingsOpenCount } = useStore(billing.state);

  function grantAndReport(plan: Plan, durationDays?: number) {
    billing.grantPlan(plan, durationDays);
    billing.reportChange();
  }

  return (
    <PanelSection title="App store" status={isReachable ? 'connected' : 'disconnected'}>
      <p>
        Owned:{' '}
        {subscription
          ? `${subscription.plan} until ${new Date(subscription.expiresAtMs).toDateString()}`
          : 'nothing'}
        . Next purchase: {purchaseOutcome}. Its settings opened: {settingsOpenCount}.
      </p>
      {PLANS.map((plan) => (
        <button key={plan} onClick={() => grantAndReport(plan)}>
          Grant {plan}
        </button>
      ))}
      <button onClick={() => billing.grantPlan('yearly')}>Buy on another device</button>
      <button onClick={() => subscription && grantAndReport(subscription.plan, 0)}>
        Expire now
      </button>
      {PURCHASE_OUTCOMES.map((outcome) => (
        <button key={outcome} onClick={() => billing.state.setState({ purchaseOutcome: outcome })}>
          Next: {outcome}
        </button>
      ))}
      <button onClick={() => billing.state.setState({ isReachable: !isReachable })}>
        {isReachable ? 'Disconnect store' : 'Connect store'}
      </button>
    </PanelSection>
  );
}
