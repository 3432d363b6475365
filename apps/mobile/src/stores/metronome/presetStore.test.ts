import { findFreeSlot, PRESET_SLOTS } from '@tactwell/core/presets';
import { expect, it } from 'vitest';
import { launchStores } from '@test/support/launchStores.ts';

async function launchWithFivePresets() {
  const app = await launchStores();
  for (const slot of PRESET_SLOTS) await app.presets.getState().savePreset(slot, `Preset ${slot}`);
  return app;
}

const getSlots = (store) => store.getState().presets.map(({ slot }) => slot);

it('frees the slot of a deleted preset without moving the others', async () => {
  const { presets } = await launchWithFivePresets();
  await presets.getState().deletePreset(presets.getState().presets[1].id);
  expect(getSlots(presets)).toEqual([1, 3, 4, 5]);
  expect(findFreeSlot(presets.getState().presets)).toBe(2);
});

it('updates a preset in place when all slots are occupied', async () => {
  const { presets, metronome } = await launchWithFivePresets();
  const original = presets.getState().presets[2];
  metronome.getState().changeSettings({ bpm: 77 });
  await presets.getState().updatePreset(original.id);
  expect(presets.getState().presets[2]).toEqual({
    ...original,
    settings: { ...original.settings, bpm: 77 },
  });
});

it('creates one preset for a double save', async () => {
  const { presets } = await launchStores();
  const { savePreset } = presets.getState();
  await Promise.all([savePreset(1, 'Scales'), savePreset(1, 'Scales')]);
  expect(getSlots(presets)).toEqual([1]);
});

it('allows two presets to share a name', async () => {
  const { presets } = await launchStores();
  await presets.getState().savePreset(1, 'Scales');
  await presets.getState().savePreset(2, 'Scales');
  expect(getSlots(presets)).toEqual([1, 2]);
});

it('does not list a preset that could not be saved', async () => {
  const { presets, storage } = await launchStores();
  storage.failsWrites = true;
  expect(await presets.getState().savePreset(1, 'Scales')).toBe(false);
  expect(getSlots(presets)).toEqual([]);
});

it('loads four presets when one of five is damaged', async () => {
  const { storage } = await launchWithFivePresets();
  storage.items.set('presets', storage.items.get('presets').replace('"Preset 3"', '"Pres'));
  const { presets } = await launchStores({ storage });
  expect(getSlots(presets)).toEqual([1, 2, 4, 5]);
});
