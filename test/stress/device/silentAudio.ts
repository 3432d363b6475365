import path from 'node:path';

/** A longer timeout overflows and fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const doNothing = () => {};

function createNode() {
  const gain = {
    setValueAtTime: doNothing,
    setTargetAtTime: doNothing,
    cancelAndHoldAtTime: doNothing,
    linearRampToValueAtTime: doNothing,
  };
  return { connect: doNothing, gain };
}

/** An audio context on the fake timers' clock. It renders nothing, but knows which sources run. */
export function createSilentAudio() {
  const runningSources = new Set();

  function createBufferSource() {
    let endTimer;
    const source = {
      connect: doNothing,
      start(time = context.currentTime) {
        runningSources.add(source);
        if (!source.loop) source.stop(time + source.buffer.duration);
      },
      stop(time = context.currentTime) {
        const delayMs = Math.max(time - context.currentTime, 0) * 1000;
        clearTimeout(endTimer);
        endTimer = setTimeout(endSource, Math.min(Math.round(delayMs), MAX_TIMEOUT_MS));
      },
    };

    function endSource() {
      if (runningSources.delete(source)) source.onEnded?.();
    }
    return source;
  }

  function createBuffer(_channelCount, frameCount, sampleRate) {
    const buffer = { duration: frameCount / sampleRate };
    // Only the metronome writes its own samples.
    buffer.copyToChannel = () => (buffer.soundName = 'metronome');
    return buffer;
  }

  const context = {
    sampleRate: 22_050,
    state: 'suspended',
    get currentTime() {
      return performance.now() / 1000;
    },
    createGain: createNode,
    createWaveShaper: createNode,
    createBuffer,
    createBufferSource,
    decodeAudioData: async (asset) => ({ duration: 20, soundName: path.parse(asset).name }),
    resume: async () => (context.state = 'running'),
    suspend: async () => (context.state = 'suspended'),
  };

  /** Returns `metronome` and the ids of the ambient sounds, for those that are audible. */
  function listAudibleSounds() {
    if (context.state !== 'running') return [];
    return [...new Set([...runningSources].flatMap(({ buffer }) => buffer.soundName ?? []))];
  }

  return { context, listAudibleSounds };
}
