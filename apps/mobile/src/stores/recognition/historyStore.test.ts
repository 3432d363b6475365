import { expect, it } from 'vitest';
import { createTrack } from '@test/recognition/launchRecognition.ts';
import { launchStores } from '@test/support/launchStores.ts';

async function launchWithMatches(matchCount, links = {}) {
  const app = await launchStores();
  for (let index = 0; index < matchCount; index++) {
    await app.history
      .getState()
      .addMatch({ ...createTrack(`Song ${index}`), links }, new Date(index));
  }
  return { ...app, ...app.history.getState() };
}

async function readTitlesAfterRelaunch({ storage }) {
  const { history } = await launchStores({ storage });
  return history.getState().matches.map(({ title }) => title);
}

it('keeps every match of a history that exceeds the size limit of a stored value', async () => {
  const app = await launchWithMatches(600, { youtube: `https://a.example/${'a'.repeat(1900)}` });
  expect([...app.storage.items.values()].join().length).toBeGreaterThan(1_000_000);
  expect(await readTitlesAfterRelaunch(app)).toHaveLength(600);
});

it('lists a new match first after the oldest was deleted', async () => {
  const app = await launchWithMatches(40);
  await app.deleteMatch(app.matches.at(-1).id);
  await app.addMatch(createTrack('Newest'), new Date());
  const titles = await readTitlesAfterRelaunch(app);
  expect([titles[0], titles[1], titles.at(-1)]).toEqual(['Newest', 'Song 39', 'Song 1']);
});

it('clears every chunk', async () => {
  const app = await launchWithMatches(40);
  await app.clearMatches();
  expect(await readTitlesAfterRelaunch(app)).toEqual([]);
});

it('reports a match that could not be saved', async () => {
  const app = await launchWithMatches(0);
  app.storage.failsWrites = true;
  await app.addMatch(createTrack('A'), new Date());
  expect(app.toast.getState().toast.message).toMatch(/^Couldn’t save your history/);
});
