import { FEATURES } from '@tactwell/core/usage';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { launchStores } from '@test/support/launchStores.ts';

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  vi.setSystemTime('2027-03-10T23:59:00+01:00');
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

async function launchWithUses(useCount) {
  const app = await launchStores();
  for (let use = 0; use < useCount; use++) app.usage.getState().reserveUse('metronome');
  return app;
}

const getUseCount = (usage) => usage.getState().usage.counts.metronome;

it('grants each feature ten uses, independently of the others', async () => {
  const requestsArbitrary = fc.array(fc.constantFrom(...FEATURES), { maxLength: 70, size: 'max' });
  const property = fc.asyncProperty(requestsArbitrary, async (requests) => {
    const { usage } = await launchStores();
    const granted = requests.filter((feature) => usage.getState().reserveUse(feature));
    for (const feature of FEATURES) {
      const countIn = (features) => features.filter((other) => other === feature).length;
      expect(countIn(granted)).toBe(Math.min(countIn(requests), 10));
    }
  });
  await fc.assert(property, { numRuns: 20 });
});

it('requests the paywall for the eleventh use', async () => {
  const { usage } = await launchWithUses(11);
  expect(usage.getState().paywallRequest).toEqual({ feature: 'metronome' });
});

it('does not count a VIP', async () => {
  const { usage, purchase } = await launchWithUses(10);
  await purchase.getState().purchasePlan('weekly');
  expect(usage.getState().reserveUse('metronome')).not.toBeNull();
  expect(getUseCount(usage)).toBe(10);
});

it('refunds a reservation only once', async () => {
  const { usage } = await launchWithUses(3);
  const reservation = usage.getState().reserveUse('metronome');
  reservation.refund();
  reservation.refund();
  expect(getUseCount(usage)).toBe(3);
});

it('does not refund yesterday’s use to today', async () => {
  const { usage } = await launchStores();
  const reservation = usage.getState().reserveUse('metronome');
  vi.setSystemTime('2027-03-11T00:00:00+01:00');
  usage.getState().reserveUse('metronome');
  reservation.refund();
  expect(getUseCount(usage)).toBe(1);
});

it.each([
  ['resets at local midnight', 'Europe/Berlin', '2027-03-11T00:00:00+01:00', true],
  ['holds until local midnight', 'Europe/Berlin', '2027-03-10T23:59:59+01:00', false],
  ['resets when the clock is set back a day', 'Europe/Berlin', '2027-03-09T12:00:00+01:00', true],
  ['resets in a time zone with another date', 'Asia/Tokyo', '2027-03-10T23:59:00+01:00', true],
  [
    'holds in a time zone with the same date',
    'America/New_York',
    '2027-03-10T23:59:00+01:00',
    false,
  ],
])('the limit %s', async (_, timeZone, time, expected) => {
  const { usage } = await launchWithUses(10);
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime(time);
  expect(usage.getState().hasUsesLeft('metronome')).toBe(expected);
});

describe('the metronome', () => {
  it('spends one use on a double press at nine, and opens no paywall', async () => {
    const { usage, metronome } = await launchWithUses(9);
    await Promise.all([metronome.getState().startPlayback(), metronome.getState().startPlayback()]);
    expect(getUseCount(usage)).toBe(10);
    expect(usage.getState().paywallRequest).toBeNull();
  });

  it('spends nothing on a failed start', async () => {
    const { usage, metronome, audioPlatform } = await launchStores();
    vi.spyOn(audioPlatform, 'setSessionActive').mockRejectedValueOnce(new Error('In a call'));
    await metronome.getState().startPlayback();
    expect(getUseCount(usage)).toBe(0);
  });

  it('keeps playing at the limit when VIP ends', async () => {
    const { metronome, purchase, billing, entitlement } = await launchWithUses(10);
    await purchase.getState().purchasePlan('weekly');
    await metronome.getState().startPlayback();
    billing.grantPlan('weekly', 0);
    await entitlement.getState().refreshEntitlement();
    expect(metronome.getState().status).toBe('playing');
  });
});

it('keeps a reset when the earlier date returns after a relaunch', async () => {
  const { storage } = await launchWithUses(10);
  await new Promise(setImmediate);
  vi.setSystemTime('2027-03-11T12:00:00+01:00');
  await launchStores({ storage });
  vi.setSystemTime('2027-03-10T12:00:00+01:00');
  expect(getUseCount((await launchStores({ storage })).usage)).toBe(0);
});

it('grants the tenth use to a start that follows a cancelled start', async () => {
  const { usage, metronome } = await launchWithUses(9);
  void metronome.getState().startPlayback();
  metronome.getState().stopPlayback();
  await metronome.getState().startPlayback();
  expect([metronome.getState().status, getUseCount(usage)]).toEqual(['playing', 10]);
});
