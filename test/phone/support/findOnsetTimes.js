const SILENCE_THRESHOLD = 0.001;
const MIN_GAP_SECONDS = 0.02;

/** Returns the time, in seconds, at which each sound in a mono audio buffer begins. */
export function findOnsetTimes(buffer) {
  const onsetTimes = [];
  let lastAudibleTime = -Infinity;
  buffer.getChannelData(0).forEach((sample, frame) => {
    if (Math.abs(sample) < SILENCE_THRESHOLD) return;
    const time = frame / buffer.sampleRate;
    if (time - lastAudibleTime > MIN_GAP_SECONDS) onsetTimes.push(time);
    lastAudibleTime = time;
  });
  return onsetTimes;
}
