import { SAMPLE_RATE } from './wavFile';

// These filters are tuned for speech and would distort music.
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

/** Starts recording. Resolves with a function that stops and returns the samples. */
export async function recordMicrophone(): Promise<() => Promise<Float32Array>> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
  const mediaRecorder = new MediaRecorder(stream);
  const encodedAudio = new Promise<Blob>((resolve) => {
    mediaRecorder.ondataavailable = ({ data }) => resolve(data);
  });
  mediaRecorder.start();

  return async function stopRecording() {
    mediaRecorder.stop();
    for (const track of stream.getTracks()) track.stop();
    const bytes = await (await encodedAudio).arrayBuffer();
    const buffer = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes);
    return buffer.getChannelData(0);
  };
}
