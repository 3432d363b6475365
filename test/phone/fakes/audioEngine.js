// The JSI objects of react-native-audio-api's C++ engine. They record the graph and render nothing.

export const audioEngine = { context: null, startedSources: [] };

function createParam(value) {
  return {
    value,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime(nextValue) {
      this.value = nextValue;
    },
    setTargetAtTime(target) {
      this.value = target;
    },
  };
}

function createNode(properties) {
  return {
    output: null,
    connect(destination) {
      this.output = destination;
    },
    ...properties,
  };
}

function createBufferSource() {
  return createNode({
    detune: createParam(0),
    playbackRate: createParam(1),
    loop: false,
    stopTime: null,
    setBuffer(buffer) {
      this.buffer = buffer;
      this.loopEnd = buffer.duration;
    },
    start(when) {
      this.startTime = when;
      audioEngine.startedSources.push(this);
    },
    stop(when) {
      this.stopTime = when;
    },
  });
}

globalThis.createAudioBuffer = (numberOfChannels, length, sampleRate) => {
  const channels = Array.from({ length: numberOfChannels }, () => new Float32Array(length));
  return {
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    getChannelData: (channel) => channels[channel],
    // The engine copies the array's whole backing buffer and throws if it does not fit.
    copyToChannel(samples, channel, offset) {
      channels[channel].set(new Float32Array(samples.buffer), offset);
    },
  };
};

globalThis.createAudioContext = (sampleRate) => {
  audioEngine.context = {
    sampleRate,
    currentTime: 0,
    state: 'suspended',
    destination: createNode(),
    createBufferSource,
    createGain: () => createNode({ gain: createParam(1) }),
    async resume() {
      this.state = 'running';
    },
    async suspend() {
      this.state = 'suspended';
    },
  };
  return audioEngine.context;
};
