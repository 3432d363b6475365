import { vi } from 'vitest';
import * as audioEventActions from './actions/audioEventActions.ts';
import * as environmentActions from './actions/environmentActions.ts';
import * as recordActions from './actions/recordActions.ts';
import * as relaunchActions from './actions/relaunchActions.ts';
import * as soundActions from './actions/soundActions.ts';
import { INVARIANTS } from './invariants.ts';
import { createStep } from './world.ts';

const { beginCall, endCall, pressRemoteToggle, unplugHeadphones } = audioEventActions;
const { playMix, startListening, startMetronome, tapSong } = soundActions;

/** Their effect depends on who holds audio focus, or what still sounds, at that instant. */
const TIMING_DEPENDENT_ACTIONS = [beginCall, endCall, pressRemoteToggle];

const repeatActions = (actions, weight) => Array(weight).fill(Object.values(actions)).flat();

const OVERLAPPING_ACTIONS = [
  ...repeatActions({ playMix, startListening, startMetronome, tapSong }, 6),
  ...repeatActions(soundActions, 3),
  ...repeatActions(audioEventActions, 4),
  ...repeatActions(recordActions, 2),
  ...repeatActions(relaunchActions, 1),
];

function drawActions({ model, random }) {
  // Unplugging has the same result in every state, so the model can predict again after it.
  if (!model.sound.isPredictable) return [unplugHeadphones];
  if (random.drawBoolean(0.15)) return [random.drawItem(Object.values(environmentActions))];

  const actionCount = random.drawBoolean() ? 1 : random.drawInteger(2, 5);
  return Array.from({ length: actionCount }, () => random.drawItem(OVERLAPPING_ACTIONS));
}

async function waitForEffects({ app, device }) {
  await device.latency.waitUntilIdle();
  const { element } = app.songPlayer;
  if (element.getAudibleUri() === null) return;
  element.advanceTo(element.currentTime * 1000 + 1000);
  await device.latency.waitUntilIdle();
}

/** Runs one random action, or several a few milliseconds apart, then checks every invariant. */
export async function runStep(world) {
  const actions = drawActions(world);
  world.step = createStep();
  world.device.storage.failedWriteCount = 0;

  for (const [index, action] of actions.entries()) {
    if (index > 0) {
      await vi.advanceTimersByTimeAsync(world.random.drawItem([0, 2, 5, 10, 30, 80]));
      if (TIMING_DEPENDENT_ACTIONS.includes(action)) world.model.sound.isPredictable = false;
    }
    world.step.actionNames.push(action.name);
    await action(world);
  }
  await waitForEffects(world);
  for (const checkInvariant of INVARIANTS) checkInvariant(world);
}
