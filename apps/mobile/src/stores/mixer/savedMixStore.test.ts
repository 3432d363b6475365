import { MIXES_PER_CHUNK } from '@tactwell/core/mixer';
import { expect, it, vi } from 'vitest';
import { launchStores } from '@test/support/launchStores.ts';

const LAYERS = [{ soundId: 'rain', volume: 0 }];

const getNames = (store) => store.getState().mixes.map(({ name }) => name);

it('restores mixes after a relaunch, newest first and with shared names', async () => {
  const { savedMixes, storage } = await launchStores();
  const longestName = '🌧'.repeat(40);
  for (const name of ['Night', 'Night', longestName]) {
    await savedMixes.getState().saveMix(name, LAYERS);
  }
  const relaunched = await launchStores({ storage });
  expect(getNames(relaunched.savedMixes)).toEqual([longestName, 'Night', 'Night']);
});

it('changes only the name and the update time on a rename', async () => {
  const getCurrentDate = vi.fn(() => new Date('2027-03-01T12:00:00Z'));
  const { savedMixes } = await launchStores({ getCurrentDate });
  await savedMixes.getState().saveMix('Night', LAYERS);
  const [original] = savedMixes.getState().mixes;

  getCurrentDate.mockReturnValue(new Date('2027-03-02T08:00:00Z'));
  await savedMixes.getState().renameMix(original.id, 'Storm');
  expect(savedMixes.getState().mixes).toEqual([
    { ...original, name: 'Storm', updatedAt: Date.parse('2027-03-02T08:00:00Z') },
  ]);
});

it('reports a mix that could not be saved and does not list it', async () => {
  const { savedMixes, storage, toast } = await launchStores();
  storage.failsWrites = true;
  expect(await savedMixes.getState().saveMix('Night', LAYERS)).toBe(false);
  expect(getNames(savedMixes)).toEqual([]);
  expect(toast.getState().toast.message).toMatch(/^Couldn’t save your mixes/);
});

it('continues in a second stored value when the first is full', async () => {
  const { savedMixes, storage } = await launchStores();
  for (let index = 0; index <= MIXES_PER_CHUNK; index++) {
    await savedMixes.getState().saveMix(`Mix ${index}`, LAYERS);
  }
  expect([...storage.items.keys()]).toEqual(['mixes/0', 'mixes/1']);
  expect(getNames((await launchStores({ storage })).savedMixes)).toEqual(getNames(savedMixes));
});
