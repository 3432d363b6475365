import { vi } from 'vitest';
import { getSongs } from '../../library/libraryStoreActions.ts';
import {
  cancelSleepTimer,
  playMix,
  startListening,
  startMetronome,
  tapSong,
} from './soundActions.ts';

export async function waitUpToOneMinute({ random }) {
  await vi.advanceTimersByTimeAsync(random.drawInteger(1000, 60_000));
}

export async function listenUndisturbed(world) {
  startListening(world);
  await waitUpToOneMinute(world);
}

export async function startWhileAudioIsRefused(world) {
  const { device, model, random } = world;
  device.refusesAudio = true;
  random.drawItem([startMetronome, playMix, tapSong])(world);
  model.sound.isPredictable = false;
  await device.latency.waitUntilIdle();
  device.refusesAudio = false;
}

export function changeStorageCondition({ device, random }) {
  device.storage.condition = random.drawItem(['healthy', 'healthy', 'healthy', 'flaky', 'full']);
}

export function changeServerCondition({ device, random }) {
  const faults = ['unreachable', 'hanging', 'failing'];
  device.serverCondition = random.drawBoolean() ? 'healthy' : random.drawItem(faults);
}

export function changeMissingFiles({ app, device, random }) {
  const missingShare = random.drawItem([0, 0, 0.5, 1]);
  const missingSongs = getSongs(app).filter(() => random.drawBoolean(missingShare));
  device.missingFileUris = missingSongs.map(({ fileUri }) => fileUri);
}

/** Ends any subscription, which the app learns only if it can reach the store. */
export function changeBillingCondition({ device, random }) {
  device.billingState.setState({ subscription: null, isReachable: random.drawBoolean(0.7) });
}

export function purchasePlan({ app, device, model, random }) {
  const purchaseOutcome = random.drawItem(['completed', 'pending', 'cancelled', 'cancelled']);
  device.billingState.setState({ purchaseOutcome });
  if (purchaseOutcome === 'completed' && device.billingState.getState().isReachable) {
    model.usage.vipCheckTimeMs = Date.now();
  }
  void app.purchase.getState().purchasePlan('weekly');
}

export function returnToApp({ app, device, model }) {
  const { isReachable, subscription } = device.billingState.getState();
  if (isReachable) {
    model.usage.vipCheckTimeMs = subscription?.expiresAtMs > Date.now() ? Date.now() : -Infinity;
  }
  app.usage.getState().refreshDate();
  void app.entitlement.getState().refreshEntitlement();
}

export function changeDate(world) {
  // Days must last long enough for the tools to reach their limits.
  if (world.random.drawBoolean(0.8)) return;
  cancelSleepTimer(world);
  world.app.usage.getState().refreshDate();
  const date = new Date();
  date.setDate(date.getDate() + world.random.drawItem([-1, 1, 1, 8]));
  vi.setSystemTime(date);
  world.model.usage.resetCounts();
}
