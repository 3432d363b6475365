import { createHash } from 'node:crypto';
import { encodeWav } from '@dev/audio/encodeWav.ts';
import {
  createAsset,
  getSongs,
  importFiles,
  scanAssets,
} from '../../library/libraryStoreActions.ts';

const ASSETS = [...'ABCDEF'].map(createAsset);
const IMPORTABLE_FILE_COUNT = 4;

const drawName = (random) => `name-${random.drawUniqueInteger()}`;

export function savePreset({ app, model, random }) {
  const { settings } = app.metronome.getState();
  const preset = { slot: random.drawInteger(1, 5), name: drawName(random), settings };
  if (app.presets.getState().presets.some(({ slot }) => slot === preset.slot)) return;
  const saving = app.presets.getState().savePreset(preset.slot, preset.name);
  model.records.addItem('presets', preset, saving);
}

export function updatePreset({ app, model, random }) {
  const preset = random.drawItem(app.presets.getState().presets);
  if (!preset) return;
  const { settings } = app.metronome.getState();
  const saving = app.presets.getState().updatePreset(preset.id);
  model.records.updateItem('presets', preset, { settings }, saving);
}

export function deletePreset({ app, model, random }) {
  const { presets, deletePreset } = app.presets.getState();
  const preset = presets[random.drawInteger(0, 4)];
  if (preset) model.records.removeItem('presets', preset, deletePreset(preset.id));
}

export function saveMix({ app, model, random }) {
  const layers = [{ soundId: random.drawItem(['rain', 'fan']), volume: random.drawFraction() }];
  const mix = { name: drawName(random), layers };
  model.records.addItem('mixes', mix, app.savedMixes.getState().saveMix(mix.name, layers));
}

export function renameMix({ app, model, random }) {
  const { mixes, renameMix } = app.savedMixes.getState();
  const mix = random.drawItem(mixes);
  if (!mix) return;
  const name = `${mix.name.split(' ')[0]} ${drawName(random)}`;
  model.records.updateItem('mixes', mix, { name }, renameMix(mix.id, name));
}

export function deleteMix({ app, model, random }) {
  const { mixes, deleteMix } = app.savedMixes.getState();
  const mix = random.drawItem(mixes);
  if (mix) model.records.removeItem('mixes', mix, deleteMix(mix.id));
}

/** Whether a song that is being deleted still counts as a duplicate is a race. */
const isDeletingSong = (step) => step.actionNames.includes('deleteSong');

export function scanDevice({ app, model, random, step }) {
  if (app.songScan.getState().isScanning || isDeletingSong(step)) return;
  const assets = ASSETS.filter(() => random.drawBoolean(0.3));
  for (const { id, title } of assets) model.records.addItem('songs', { assetId: id, title });
  void scanAssets(app, assets);
}

export function importFile({ app, device, model, random, step }) {
  if (app.songImport.getState().isImporting || isDeletingSong(step)) return;
  const title = drawName(random);
  const sampleCount = 800 * random.drawInteger(1, IMPORTABLE_FILE_COUNT);
  const bytes = encodeWav(new Float32Array(sampleCount), 8000);
  const contentHash = createHash('sha256').update(bytes).digest('hex');
  const isDiskFull = device.storage.condition === 'full';

  async function copyTo(path) {
    if (isDiskFull) throw new Error(`Simulated write failure for "${path}"`);
    await device.fileStorage.writeBytes(path, bytes);
  }
  if (!isDiskFull) model.records.addItem('songs', { contentHash, title });
  void importFiles(app, [{ name: `${title}.wav`, size: bytes.length, copyTo }]);
}

export function renameSong({ app, model, random }) {
  const song = random.drawItem(getSongs(app));
  if (!song) return;
  const tags = { title: drawName(random) };
  model.records.updateItem('songs', song, tags, app.library.getState().renameSong(song.id, tags));
}

export function deleteSong({ app, model, random }) {
  const song = random.drawItem(getSongs(app));
  if (!song || app.songScan.getState().isScanning || app.songImport.getState().isImporting) return;
  model.records.removeItem('songs', song, app.library.getState().deleteSong(song.id));
}

export function changeSort({ app, random }) {
  app.library.getState().changeSort({ dir: random.drawItem(['asc', 'desc']) });
}

export function deleteMatches({ app, model, random }) {
  const { matches, deleteMatch } = app.history.getState();
  for (const match of matches.filter(() => random.drawBoolean(0.03))) {
    model.records.removeItem('history', match, deleteMatch(match.id));
  }
}
