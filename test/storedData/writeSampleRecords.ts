import { vi } from 'vitest';
import {
  createAsset,
  getSongs,
  importSamples,
  scanAssets,
} from '../library/libraryStoreActions.ts';
import { respondWith } from '../support/fakeFetch.ts';
import { formatUuid, launchStores } from '../support/launchStores.ts';

async function writeMetronomeRecords({ metronome, presets }) {
  await presets.getState().savePreset(1, 'Warm-up');
  metronome.getState().changeSettings({
    bpm: 137,
    beatsPerBar: 6,
    beatUnit: 8,
    subdivision: 3,
    clickSound: 'cowbell',
    countInBars: 2,
    volume: 0.35,
  });
  await presets.getState().savePreset(4, 'Jig 🥁');
}

async function writeMixerRecords({ savedMixes }) {
  await savedMixes.getState().saveMix('Night', [
    { soundId: 'rain', volume: 0.8 },
    { soundId: 'fan', volume: 0.3 },
  ]);
}

async function writeLibraryRecords(app) {
  await scanAssets(app, ['Alpha', 'Zulu'].map(createAsset));
  await app.library.getState().setSongsAvailable([getSongs(app)[1].id], false);
  // The duplicate's copy cannot be deleted, so its id stays pending.
  vi.spyOn(app.fileStorage, 'deleteDirectory').mockRejectedValueOnce(new Error('EBUSY'));
  await importSamples(app, '03 Harbour Lamps.m4a', '03 Harbour Lamps.m4a');
  app.library.getState().changeSort({ field: 'artist', dir: 'desc' });
}

async function writePlaybackRecords(app) {
  const { cycleMode, playSong, pausePlayback } = app.player.getState();
  cycleMode();
  cycleMode();
  playSong(getSongs(app).at(-1).id);
  await new Promise(setImmediate);
  app.songPlayer.element.advanceTo(1250);
  pausePlayback();
  await new Promise(setImmediate);
}

async function writeHistoryRecords({ history }) {
  const track = {
    providerTrackId: 'track-1',
    title: 'Night Bus',
    artist: 'The Commuters',
    album: 'Last Stop',
    coverUrl: 'https://example.com/cover.jpg',
    links: {
      appleMusic: 'https://example.com/apple-music',
      shazam: 'https://example.com/shazam',
      youtube: 'https://example.com/youtube',
    },
  };
  await history.getState().addMatch(track, new Date());
}

async function writePlanRecords({ ads, purchase }) {
  await ads.getState().requestInterstitial();
  await purchase.getState().purchasePlan('monthly');
}

async function writeAccountRecords({ account, fetch }) {
  const credential = { identityToken: 'identity-token', displayName: 'Ada' };
  const requestCredential = async () => credential;
  // The server is unreachable for the first sign-in, so its name stays pending.
  await account.getState().signIn({ provider: 'apple', requestCredential });
  const session = { userId: 'user-1', displayName: 'Ada', sessionToken: 'session-token' };
  fetch.mockImplementation(respondWith(session));
  await account.getState().signIn({ provider: 'google', requestCredential });
}

/** Returns an app whose stores have written every record, with every optional field. */
export async function writeSampleRecords() {
  let idCount = 0;
  const app = await launchStores({
    createId: () => formatUuid(++idCount),
    adSlot: { loadInterstitial: async () => ({ show: async () => {} }) },
  });
  await writeMetronomeRecords(app);
  await writeMixerRecords(app);
  await writeLibraryRecords(app);
  await writePlaybackRecords(app);
  await writeHistoryRecords(app);
  await writePlanRecords(app);
  await writeAccountRecords(app);
  return app;
}
