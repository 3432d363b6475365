import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { DEVICE_SONG } from './fakes/mediaLibrary';
import { storePurchases } from './fakes/storeBilling';
import { trackPlayer } from './fakes/trackPlayer';
import { mountApp, pressButton, selectTab } from './support/app';

const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn');

beforeEach(mountApp);

afterEach(() => {
  expect([...logError.mock.calls.splice(0), ...logWarning.mock.calls.splice(0)]).toEqual([]);
});

test.each([
  ['Music', 'Scan device'],
  ['Recognize', 'Listen'],
  ['Noise', 'Play mix'],
  ['Metronome', 'Start'],
])('the %s tab shows %s', async (tabName, buttonName) => {
  await selectTab(tabName);

  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test('Click options shows the pickers', async () => {
  await pressButton(/^Click options/);

  expect(screen.getByLabelText(/^Beats per bar/)).toBeOnTheScreen();
});

test('History opens from Recognize', async () => {
  await selectTab('Recognize');
  await pressButton('History');

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

test("Settings shows the native project's version", async () => {
  await pressButton('Settings');

  expect(screen.getByText('Tactwell version 1.0.0')).toBeOnTheScreen();
});

test('a scanned song reaches the native player', async () => {
  await selectTab('Music');
  await pressButton('Scan device');
  await pressButton(/^Harbour Lamps/);

  expect(trackPlayer).toMatchObject({ state: 'playing', tracks: [{ url: DEVICE_SONG.uri }] });
});

test('a purchase on the paywall is finished and grants VIP', async () => {
  await pressButton('Settings');
  await pressButton('Get VIP');
  await pressButton('Subscribe');

  expect(storePurchases).toMatchObject([
    { productId: 'app.tactwell.vip.monthly', isFinished: true },
  ]);
  expect(screen.getByText('VIP · Monthly')).toBeOnTheScreen();
});
