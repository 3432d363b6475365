import { expect, vi } from 'vitest';
import { isListName } from '../model/recordModel.ts';
import { readUseCounts } from '../model/usageModel.ts';
import { startProcess } from '../world.ts';

/** What a relaunch restores, unless a storage key that matches `keys` is stale. */
const RESTORED_VALUES = [
  { keys: /^dailyUsage/, read: readUseCounts },
  { keys: /^entitlement/, read: (app) => app.entitlement.getState().entitlement },
  { keys: /^metronomeSettings/, read: (app) => app.metronome.getState().settings },
  { keys: /^loadedPresetId/, read: (app) => app.presets.getState().loadedPresetId },
  { keys: /^songSort/, read: (app) => app.library.getState().sort },
  { keys: /^playback\/cursor/, read: (app) => app.player.getState().queue.mode },
  { keys: /^(playback|songs)\//, read: (app) => app.player.getState().currentSongId },
  { keys: /^(playback|songs)\//, read: (app) => app.player.getState().queue.songIds },
];

/** Kills the process wherever it is, runs `changeStorage`, and launches again. */
async function restartProcess(world, changeStorage) {
  const { app: killedApp, device, model } = world;
  vi.clearAllTimers();
  world.step.wasKilled = true;
  device.storage.unreadableKey = null;
  model.records.unreadableKeys.clear();
  changeStorage?.();

  const staleKeys = [...device.storage.staleKeys];
  await startProcess(world);
  for (const { keys, read } of RESTORED_VALUES) {
    if (staleKeys.some((key) => keys.test(key))) continue;
    expect(read(world.app), `restored value of ${keys}`).toEqual(read(killedApp));
  }

  // These were either just verified or lost to a simulated fault.
  const { isVip, lastCheckedAt } = world.app.entitlement.getState().entitlement;
  model.usage.vipCheckTimeMs = isVip ? lastCheckedAt : -Infinity;
  model.usage.counts = readUseCounts(world.app);
  model.usage.taps = null;
}

/** Relaunches after `applyFault` has changed one intact stored value. */
function relaunchWithFault(world, applyFault) {
  const { storage } = world.device;
  return restartProcess(world, () => {
    const entries = [...storage.items].filter(
      ([, text]) => text !== '' && !storage.damagedTexts.includes(text),
    );
    if (entries.length === 0) return;

    const [key, text] = world.random.drawItem(entries);
    storage.staleKeys.add(key);
    applyFault({ key, listName: key.split('/')[0], lines: text.split('\n') });
  });
}

export const relaunch = (world) => restartProcess(world);

export function relaunchWithDamagedRecord(world) {
  const { device, model, random } = world;
  return relaunchWithFault(world, ({ key, listName, lines }) => {
    const line = random.drawItem(lines);
    const truncatedLine = line.slice(0, random.drawInteger(1, line.length - 1));
    const text = lines.map((other) => (other === line ? truncatedLine : other)).join('\n');
    device.storage.items.set(key, text);
    device.storage.damagedTexts.push(text);
    if (!isListName(listName)) return;
    model.records.removeItem(listName, JSON.parse(line).data, Promise.resolve(true));
  });
}

export function relaunchWithUnreadableRecord(world) {
  return relaunchWithFault(world, ({ key, listName, lines }) => {
    world.device.storage.unreadableKey = key;
    if (!isListName(listName)) return;
    for (const line of lines) world.model.records.markUnreadable(listName, JSON.parse(line).data);
  });
}
