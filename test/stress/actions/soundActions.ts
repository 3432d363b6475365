import { expect } from 'vitest';
import { USE_LIMIT } from '../model/usageModel.ts';

function expectPaywall({ app, sound }, isExpected, pressButton) {
  const previousRequest = app.usage.getState().paywallRequest;
  void pressButton();
  if (!sound.isPredictable) return;
  expect(app.usage.getState().paywallRequest !== previousRequest, 'paywall').toBe(isExpected);
}

function setLayerIds(sound, layerIds) {
  sound.layerIds = new Set(layerIds);
  if (layerIds.length === 0) sound.stopTool('mix');
}

export function startMetronome({ app, model: { sound, usage } }) {
  const isRefused = !sound.playingTools.has('metronome') && !usage.canStart('metronome');
  if (!isRefused) sound.startTool('metronome');
  expectPaywall({ app, sound }, isRefused, app.metronome.getState().startPlayback);
}

export function stopMetronome({ app, model }) {
  model.sound.stopTool('metronome');
  app.metronome.getState().stopPlayback();
}

export function changeTempoAndSignature({ app, random }) {
  const changes = { bpm: random.drawInteger(30, 300), beatsPerBar: random.drawInteger(1, 12) };
  app.metronome.getState().changeSettings(changes);
}

export function loadPreset({ app, random }) {
  const preset = random.drawItem(app.presets.getState().presets);
  if (preset) app.presets.getState().loadPreset(preset);
}

export function playMix({ app, model: { sound, usage } }) {
  const isEnabled = sound.layerIds.size > 0 && !sound.playingTools.has('mix');
  const isRefused = isEnabled && !sound.isMixResumable && !usage.canStart('noise');
  if (isEnabled && !isRefused) sound.startTool('mix');
  expectPaywall({ app, sound }, isRefused, app.mixer.getState().startPlayback);
}

export function pauseMix({ app, model }) {
  model.sound.stopTool('mix');
  app.mixer.getState().stopPlayback();
}

export function toggleLayer({ app, model: { sound }, random }) {
  const soundId = random.drawItem(['rain', 'fan', 'cafe']);
  const isOn = !sound.layerIds.has(soundId);
  const otherIds = [...sound.layerIds].filter((id) => id !== soundId);
  setLayerIds(sound, isOn ? [...otherIds, soundId] : otherIds);
  app.mixer.getState().changeChannel(soundId, { isOn, volume: random.drawFraction() });
}

export function loadMix({ app, model, random }) {
  const mix = random.drawItem(app.savedMixes.getState().mixes);
  if (!mix) return;
  const layerIds = mix.layers.map(({ soundId }) => soundId);
  setLayerIds(model.sound, layerIds);
  app.mixer.getState().loadLayers(mix.layers);
}

export function cancelSleepTimer({ app, model }) {
  clearTimeout(model.sound.sleepTimeout);
  app.sleepTimer.getState().setTimer(null);
}

export function setSleepTimer({ app, model: { sound } }) {
  clearTimeout(sound.sleepTimeout);
  sound.sleepTimeout = setTimeout(() => sound.stopTool('mix'), 60_000);
  app.sleepTimer.getState().setTimer(1);
}

export function tapSong({ app, model: { sound, usage }, random }) {
  const song = random.drawItem(app.library.getState().sortedSongs);
  const tappedIds = usage.taps?.songIds ?? [];
  // Whether an earlier tap has been refunded by now is a race, and would decide this one.
  const isUndecided = tappedIds.length > 0 && usage.counts.music + tappedIds.length >= USE_LIMIT;
  if (!song || tappedIds.includes(song.id) || isUndecided) return;

  const isRefused = !usage.canStart('music');
  usage.taps ??= { songIds: [], useCount: 0, hasStopped: false, hasSounded: false };
  usage.taps.songIds.push(song.id);
  usage.taps.hasSounded ||= app.songPlayer.element.getAudibleUri() !== null;
  if (!isRefused && !usage.isVip()) usage.taps.useCount++;
  expectPaywall({ app, sound }, isRefused, () => app.player.getState().playSong(song.id));
  if (!isRefused) sound.startTool('song');
}

export function resumeSong({ app, model: { sound } }) {
  if (app.player.getState().currentSongId !== null) sound.startTool('song');
  app.player.getState().resumePlayback();
}

export function pauseSong({ app, model }) {
  model.sound.stopTool('song');
  app.player.getState().pausePlayback();
}

export const skipToNext = ({ app }) => app.audioPlatform.pressNext();
export const skipToPrevious = ({ app }) => app.audioPlatform.pressPrevious();
export const finishSong = ({ app }) => app.songPlayer.element.finishTrack();
export const cyclePlaybackMode = ({ app }) => app.player.getState().cycleMode();

export function startListening({ app, model: { sound, usage }, random }) {
  const { status, selectMode, startListening } = app.recognition.getState();
  if (status !== 'idle') return;
  selectMode(random.drawItem(['once', 'keepListening']));
  expectPaywall({ app, sound }, !usage.canStart('recognize'), startListening);
}

export const stopListening = ({ app }) => app.recognition.getState().stopListening();
