import { isDeepStrictEqual } from 'node:util';
import { expect, vi } from 'vitest';
import { getSongs } from '../library/libraryStoreActions.ts';
import { listAudibleSounds } from './device/device.ts';
import { readListedItems } from './model/recordModel.ts';
import { readUseCounts, USE_LIMIT } from './model/usageModel.ts';

const RUNNING_STATUSES = ['starting', 'playing'];

function listToolsShownAsPlaying(app) {
  const isPlayingByTool = {
    metronome: RUNNING_STATUSES.includes(app.metronome.getState().status),
    mix: RUNNING_STATUSES.includes(app.mixer.getState().status),
    song: app.player.getState().isPlaying,
  };
  return Object.keys(isPlayingByTool).filter((tool) => isPlayingByTool[tool]);
}

/** The app logs the exceptions that it catches. Vitest itself fails on an unhandled one. */
function checkExceptions() {
  const errors = vi.mocked(console.warn).mock.calls.map(([, error]) => error);
  vi.mocked(console.warn).mockClear();
  const unexpectedErrors = errors.filter((error) => !error.message.startsWith('Simulated'));
  expect(unexpectedErrors, 'caught exceptions').toEqual([]);
}

function checkSound({ app, model: { sound } }) {
  const tools = listToolsShownAsPlaying(app);
  const expectedSounds = tools.flatMap((tool) => (tool === 'mix' ? [...sound.layerIds] : tool));
  expect(listAudibleSounds(app).sort(), 'audible sounds').toEqual(expectedSounds.sort());
  if (sound.isPredictable) expect(tools, 'playing tools').toEqual([...sound.playingTools].sort());
}

function checkMicrophone({ app, step }) {
  const isListening = app.recognition.getState().status === 'listening';
  const recordedSounds = [...step.recordedSounds, ...(isListening ? listAudibleSounds(app) : [])];
  expect(recordedSounds, 'sounds during listening').toEqual([]);
  if (!isListening) expect(app.recorder.isRecording, 'microphone is open').toBe(false);
}

function checkAudioResources({ app }) {
  const tools = listToolsShownAsPlaying(app);
  const isListening = app.recognition.getState().status === 'listening';
  const usesContext = tools.includes('metronome') || tools.includes('mix');
  const { isSessionActive, isScreenAwake, notification } = app.audioPlatform.state.getState();

  expect(isSessionActive, 'session is active').toBe(tools.length > 0);
  expect(app.audio.context.state === 'running', 'context runs').toBe(usesContext);
  expect(notification?.isPlaying ?? false, 'notification shows playing').toBe(usesContext);
  expect(isScreenAwake, 'screen is awake').toBe(tools.includes('metronome') || isListening);
  if (tools.length === 0) return;
  const expectedHolder = tools.includes('song') ? 'player' : 'platform';
  expect(app.audioPlatform.getFocusHolder(), 'focus holder').toBe(expectedHolder);
}

function checkUsage({ app, model: { usage } }) {
  const counts = readUseCounts(app);
  if (usage.taps) {
    // A tap that was stopped around the time it sounded may or may not count.
    const { useCount, hasSounded, hasStopped } = usage.taps;
    const spentCount = counts.music - usage.counts.music;
    expect(spentCount, 'uses of taps').toBeLessThanOrEqual(hasSounded ? useCount : 0);
    expect(spentCount, 'uses of taps').toBeGreaterThanOrEqual(hasStopped ? 0 : useCount);
    usage.counts.music += spentCount;
    usage.taps = null;
  }
  expect(counts, 'use counts').toEqual(usage.counts);
  expect(Math.max(...Object.values(counts)), 'highest use count').toBeLessThanOrEqual(USE_LIMIT);
}

function checkRecords({ app, device: { storage }, model: { records }, step }) {
  const hadFault = step.wasKilled || storage.failedWriteCount > 0 || storage.unreadableKey !== null;
  records.applyEdits({ hadFault });

  const listedItems = readListedItems(app);
  for (const key of new Set([...listedItems.keys(), ...records.candidatesByKey.keys()])) {
    if (records.unreadableKeys.has(key)) continue;
    const item = listedItems.get(key);
    const candidates = records.candidatesByKey.get(key) ?? [undefined];
    // An assertion for each item of each step would take most of the test's time.
    if (!candidates.some((candidate) => isDeepStrictEqual(candidate, item))) {
      expect.fail(`Record ${key} is ${JSON.stringify(item)}, not in ${JSON.stringify(candidates)}`);
    }
    if (item) records.candidatesByKey.set(key, [item]);
    else records.candidatesByKey.delete(key);
  }
}

function checkStorage({ app, device: { storage, fileStorage }, step }) {
  const storedTexts = new Set(storage.items.values());
  const lostTexts = storage.damagedTexts.filter((text) => !storedTexts.has(text));
  expect(lostTexts, 'overwritten damaged texts').toEqual([]);

  const importedSongs = getSongs(app).filter(({ source }) => source === 'imported');
  const songsWithoutFile = importedSongs.filter(({ fileUri }) => !fileStorage.files.has(fileUri));
  expect(songsWithoutFile, 'imported songs without a file').toEqual([]);

  if (storage.failedWriteCount > 0 && !step.wasKilled) {
    expect(step.hasShownError, 'a failed write is reported').toBe(true);
  }
}

export const INVARIANTS = [
  checkExceptions,
  checkSound,
  checkMicrophone,
  checkAudioResources,
  checkUsage,
  checkRecords,
  checkStorage,
];
