import { listAudibleSounds } from '../device/device.ts';

/** Feeds the model the events that come from the passing of time, not from an action. */
export function observeDevice(world) {
  const { events } = world.device;
  const { usage, records } = world.model;
  const refundBySample = new Map();

  events.on('recordingCreated', (name) => refundBySample.set(name, usage.countUse('recognize')));
  events.on('sampleSent', (name) => refundBySample.delete(name));
  events.on('recordingDeleted', (name) => refundBySample.get(name)?.());
  events.on('matchReceived', (track) => records.addItem('history', track));
  events.on('microphoneOpened', () => {
    world.step.recordedSounds.push(...listAudibleSounds(world.app));
  });
}

function isQueueExhausted({ app, device }) {
  const { songIds, currentIndex, mode } = app.player.getState().queue;
  const { songsById } = app.library.getState();
  const nextIds = mode === 'sequential' ? songIds.slice(currentIndex + 1) : songIds;
  return nextIds.every((id) => device.missingFileUris.includes(songsById.get(id)?.fileUri));
}

function observeStatus(store, status, { onEnter, onLeave }) {
  store.subscribe((state, previous) => {
    if (state.status === status && previous.status !== status) onEnter();
    if (state.status !== status && previous.status === status) onLeave?.();
  });
}

/** Tells the model when a start has completed, and when listening or the queue has ended. */
export function observeApp(world) {
  const { app } = world;
  const { sound, usage } = world.model;

  observeStatus(app.metronome, 'playing', { onEnter: () => usage.countUse('metronome') });
  observeStatus(app.mixer, 'playing', {
    onEnter() {
      if (!sound.isMixResumable) usage.countUse('noise');
      sound.isMixResumable = true;
    },
  });
  observeStatus(app.recognition, 'listening', {
    onEnter() {
      sound.cancelSuspension('call');
      sound.suspendTools('listening');
    },
    onLeave: () => sound.resumeTools('listening'),
  });

  app.player.subscribe(({ isPlaying }, previous) => {
    if (isPlaying) return;
    if (usage.taps && previous.isPlaying) usage.taps.hasStopped = true;
    if (sound.isPlayingOrSuspended('song') && isQueueExhausted(world)) sound.isPredictable = false;
  });
  app.songPlayer.element.addEventListener('playing', () => {
    if (usage.taps) usage.taps.hasSounded = true;
  });
  app.toast.subscribe(({ toast }) => (world.step.hasShownError ||= toast.type === 'error'));
}
