/** Emits `recordingCreated`, `microphoneOpened` and `recordingDeleted` on `device.events`. */
export function createRecorder(device, random) {
  const recorder = { isRecording: false, deleteAllRecordings: async () => {}, createRecording };

  function createRecording() {
    const sampleName = `sample-${random.drawUniqueInteger()}`;
    device.events.emit('recordingCreated', sampleName);
    const recording = {
      start() {
        if (random.drawBoolean(0.05)) throw new Error('Simulated recorder failure');
        recorder.isRecording = true;
        device.events.emit('microphoneOpened');
      },
      stop() {
        recorder.isRecording = false;
        return { audio: new File([], sampleName), byteCount: 1 };
      },
      delete: async () => device.events.emit('recordingDeleted', sampleName),
    };
    return device.latency.delayMethods(recording, ['start', 'stop'], 40);
  }

  return recorder;
}

/** Returns a `fetch` that emits `sampleSent` and, in request order, `matchReceived`. */
export function createRecognitionFetch(device, random) {
  let earlierRequests = Promise.resolve();

  return async (_url, { body, signal }) => {
    const { serverCondition, events } = device;
    if (serverCondition === 'unreachable') throw new Error('Simulated network failure');
    const { name } = body.get('audio');
    events.emit('sampleSent', name);

    const matched = serverCondition === 'healthy' && random.drawBoolean(0.8);
    const result = { matched, providerTrackId: name, title: name };
    const response = new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      if (serverCondition === 'hanging') return;
      const ok = serverCondition === 'healthy';
      setTimeout(() => resolve({ ok, json: async () => result }), random.drawInteger(0, 19_000));
    });
    earlierRequests = Promise.allSettled([earlierRequests, response]).then(() => {
      if (matched) events.emit('matchReceived', result);
    });
    return response;
  };
}
