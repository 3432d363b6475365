import { defineListRecord, defineRecord } from '@tactwell/core/records';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { version } from '../../package.json';
import { launchStores } from '../support/launchStores.ts';
import { createMemoryStorage } from '../support/memoryStorage.ts';
import { writeSampleRecords } from './writeSampleRecords.ts';

vi.mock('../../packages/core/src/records/recordCodec.ts', { spy: true });

/** One file for each release. A released file never changes, because phones hold its format. */
const FIXTURES = import.meta.glob('./fixtures/*.json', { eager: true, import: 'default' });
const CURRENT_FIXTURE_PATH = `./fixtures/${version}.json`;

let sampleApp;

beforeAll(async () => {
  vi.stubEnv('TZ', 'UTC');
  vi.setSystemTime('2027-01-09T12:00:00Z');
  vi.spyOn(Math, 'random').mockReturnValue(0);
  sampleApp = await writeSampleRecords();
});

afterAll(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function readStoredState(app) {
  const { queue, positionMs } = app.player.getState();
  const { sortedSongs, sort } = app.library.getState();
  const { presets, loadedPresetId } = app.presets.getState();
  return {
    playback: { queue, positionMs },
    library: { sortedSongs, sort },
    metronome: { presets, loadedPresetId, settings: app.metronome.getState().settings },
    mixes: app.savedMixes.getState().mixes,
    matches: app.history.getState().matches,
    usage: app.usage.getState().usage,
    entitlement: app.entitlement.getState().entitlement,
    lastAdShownAt: app.ads.getState().lastShownAt,
    account: app.account.getState().account,
  };
}

function listCodecs() {
  return [...defineRecord.mock.results, ...defineListRecord.mock.results].map(({ value }) => value);
}

const isKeyOfCodec = (key, codec) => key === codec.key || key.startsWith(`${codec.key}/`);

describe.each(Object.entries(FIXTURES))('%s', (_path, fixture) => {
  function launchWithFixture() {
    return launchStores({ storage: createMemoryStorage(fixture), keychain: sampleApp.keychain });
  }

  it('loads without an error message', async () => {
    expect((await launchWithFixture()).toast.getState().toast).toBeNull();
  });

  it('restores every field that was saved', async () => {
    expect(readStoredState(await launchWithFixture())).toEqual(readStoredState(sampleApp));
  });

  it.each(Object.keys(fixture))('has a valid record %s', (key) => {
    const codec = listCodecs().find((candidate) => isKeyOfCodec(key, candidate));
    expect(codec?.decode(fixture[key]).status).toBe('valid');
  });
});

describe('the fixture of this release', () => {
  it('is what the stores write', async () => {
    const records = Object.fromEntries([...sampleApp.storage.items].sort());
    await expect(`${JSON.stringify(records, null, 2)}\n`).toMatchFileSnapshot(CURRENT_FIXTURE_PATH);
  });

  it('has every record that the app defines', () => {
    const keys = Object.keys(FIXTURES[CURRENT_FIXTURE_PATH]);
    const missingCodecs = listCodecs().filter(
      (codec) => !keys.some((key) => isKeyOfCodec(key, codec)),
    );
    expect(missingCodecs.map(({ key }) => key)).toEqual([]);
  });
});
