import { readSample } from './samples.ts';

export function pickSample(app, sampleName, overrides = {}) {
  const bytes = readSample(sampleName);
  const copyTo = (path) => app.fileStorage.writeBytes(path, bytes);
  return { name: sampleName, size: bytes.length, copyTo, ...overrides };
}

export function importFiles(app, files) {
  app.filePicker.pickAudioFiles.mockResolvedValueOnce(files);
  return app.songImport.getState().importFiles();
}

export function importSamples(app, ...sampleNames) {
  const files = sampleNames.map((name) => pickSample(app, name));
  return importFiles(app, files);
}

export function createAsset(title) {
  return { id: title, uri: `content://media/${title}`, title, artist: null, durationMs: 1000.4 };
}

export function scanAssets(app, assets, restrictedCount = 0) {
  app.mediaLibrary.listAssets.mockResolvedValueOnce({ assets, restrictedCount });
  return app.songScan.getState().scanDevice();
}

export const getSongs = (app) => app.library.getState().sortedSongs;
export const getTitles = (app) => getSongs(app).map(({ title }) => title);
export const getStoredPaths = (app) => [...app.fileStorage.files.keys()];
export const getToastMessage = (app) => app.toast.getState().toast?.message;
