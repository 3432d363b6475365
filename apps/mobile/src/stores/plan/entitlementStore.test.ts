import { createFreeEntitlement } from '@tactwell/core/plan';
import { DAY_MS } from '@tactwell/core/time';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { launchStores } from '@test/support/launchStores.ts';

const START_MS = Date.parse('2027-03-10T12:00:00Z');

beforeEach(() => void vi.setSystemTime(START_MS));
afterEach(() => vi.useRealTimers());

async function launchWithOneDayOfVip() {
  const app = await launchStores();
  app.billing.grantPlan('weekly', 1);
  await app.entitlement.getState().refreshEntitlement();
  return app;
}

it.each([
  [7 * DAY_MS, true],
  [7 * DAY_MS + 1, false],
])('%i ms into a store outage, despite failed checks, isVip is %s', async (elapsedMs, expected) => {
  const { entitlement, billing } = await launchWithOneDayOfVip();
  billing.state.setState({ isReachable: false });
  for (const offsetMs of [DAY_MS, elapsedMs]) {
    vi.setSystemTime(START_MS + offsetMs);
    await entitlement.getState().refreshEntitlement();
  }
  expect(entitlement.getState().isVip).toBe(expected);
});

it('is free at once when the store answers that VIP expired', async () => {
  const { entitlement } = await launchWithOneDayOfVip();
  vi.setSystemTime(START_MS + DAY_MS);
  await entitlement.getState().refreshEntitlement();
  expect(entitlement.getState().isVip).toBe(false);
});

it('checks again when the store reports a change', async () => {
  const { entitlement, billing } = await launchStores();
  billing.grantPlan('yearly');
  billing.reportChange();
  await expect.poll(() => entitlement.getState().isVip).toBe(true);
});

it('drops the answer to a check that a purchase overtook', async () => {
  const { entitlement, purchase, billing } = await launchStores();
  vi.spyOn(billing, 'getEntitlement').mockImplementationOnce(async () => {
    await purchase.getState().purchasePlan('monthly');
    return createFreeEntitlement(new Date());
  });
  await entitlement.getState().refreshEntitlement();
  expect(entitlement.getState().isVip).toBe(true);
});
