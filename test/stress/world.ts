import { createDevice, launchApp } from './device/device.ts';
import { observeApp, observeDevice } from './model/observers.ts';
import { createRecordModel } from './model/recordModel.ts';
import { createSoundModel } from './model/soundModel.ts';
import { createUsageModel } from './model/usageModel.ts';

/** A step is one action, or several that overlap, and all their effects. */
export function createStep() {
  return { actionNames: [], recordedSounds: [], hasShownError: false, wasKilled: false };
}

export async function startProcess(world) {
  world.model.sound = createSoundModel();
  world.app = await launchApp(world.device, world.random);
  observeApp(world);
}

/** Returns the device, the app that runs on it, and the model of what the app should do. */
export async function createWorld(random) {
  const model = { usage: createUsageModel(), records: createRecordModel() };
  const world = { random, device: createDevice(random), model, step: createStep() };
  observeDevice(world);
  await startProcess(world);
  return world;
}
