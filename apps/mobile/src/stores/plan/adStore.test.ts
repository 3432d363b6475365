import { afterEach, expect, it, vi } from 'vitest';
import { launchStores } from '@test/support/launchStores.ts';

afterEach(() => vi.useRealTimers());

async function launchWithAdSlot(services = {}) {
  const showAd = vi.fn(async () => {});
  const adSlot = { loadInterstitial: vi.fn(async () => ({ show: showAd })) };
  const app = await launchStores({ adSlot, ...services });
  return { ...app, showAd, requestAd: app.ads.getState().requestInterstitial };
}

it('shows a free user one ad for two quick requests', async () => {
  const { requestAd, showAd } = await launchWithAdSlot();
  await Promise.all([requestAd(), requestAd()]);
  expect(showAd).toHaveBeenCalledTimes(1);
});

it.each([
  ['4:59', 299_000, 0],
  ['5:00', 300_000, 1],
])(
  'applies the interval %s after the last ad, across a relaunch',
  async (_, elapsedMs, expectedCount) => {
    vi.setSystemTime(0);
    const firstLaunch = await launchWithAdSlot();
    await firstLaunch.requestAd();

    vi.setSystemTime(elapsedMs);
    const { requestAd, showAd } = await launchWithAdSlot({ storage: firstLaunch.storage });
    await requestAd();
    expect(showAd).toHaveBeenCalledTimes(expectedCount);
  },
);

it('loads no ad for a VIP', async () => {
  const { requestAd, adSlot, purchase } = await launchWithAdSlot();
  await purchase.getState().purchasePlan('weekly');
  await requestAd();
  expect(adSlot.loadInterstitial).not.toHaveBeenCalled();
});

it('loads no ad while a tool sounds', async () => {
  const { requestAd, adSlot, metronome } = await launchWithAdSlot();
  await metronome.getState().startPlayback();
  await requestAd();
  expect(adSlot.loadInterstitial).not.toHaveBeenCalled();
});

it('drops an ad that loads after sound has begun, even if it has ended again', async () => {
  const { requestAd, showAd, adSlot, metronome } = await launchWithAdSlot();
  adSlot.loadInterstitial.mockImplementation(async () => {
    await metronome.getState().startPlayback();
    metronome.getState().stopPlayback();
    return { show: showAd };
  });
  await requestAd();
  expect(showAd).not.toHaveBeenCalled();
});

it('does not tell the user of a failure', async () => {
  const { requestAd, adSlot, toast } = await launchWithAdSlot();
  adSlot.loadInterstitial.mockRejectedValue(new Error('No network'));
  await requestAd();
  expect(toast.getState().toast).toBeNull();
});
