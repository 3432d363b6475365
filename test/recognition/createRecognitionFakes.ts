import { vi } from 'vitest';

function createFakeRecorder() {
  const recorder = {
    /** Every recording whose start was requested. */
    recordings: [],
    failsStart: false,
    failsStop: false,
    byteCount: 160_000,
    /** How long a start or a stop takes. */
    latencyMs: 0,
    isRecording: () => recorder.recordings.some(({ isActive }) => isActive),
    deleteAllRecordings: vi.fn(async () => {}),
    createRecording,
  };

  async function waitForLatency() {
    if (recorder.latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, recorder.latencyMs));
  }

  function createRecording() {
    const state = { startTimeMs: Date.now(), isActive: false, isDeleted: false };
    return {
      async start() {
        recorder.recordings.push(state);
        if (recorder.failsStart || recorder.isRecording()) throw new Error('start failed');
        await waitForLatency();
        state.isActive = true;
      },
      async stop() {
        await waitForLatency();
        state.isActive = false;
        if (recorder.failsStop) throw new Error('stop failed');
        return { audio: new Blob(['sample']), byteCount: recorder.byteCount };
      },
      async delete() {
        state.isDeleted = true;
      },
    };
  }

  return recorder;
}

export function createRecognitionFakes() {
  return { recorder: createFakeRecorder() };
}
