/** Creates a gain node that avoids two automation faults of node-web-audio-api 1.0. */
export function createOfflineGain(context: BaseAudioContext): GainNode {
  const node = context.createGain();
  const { gain } = node;
  const setValueAtTime = gain.setValueAtTime.bind(gain);
  const setTargetAtTime = gain.setTargetAtTime.bind(gain);
  let getValueAt: (time: number) => number = () => gain.value;

  gain.setValueAtTime = (value, time) => {
    getValueAt = () => value;
    return setValueAtTime(value, time);
  };

  // The library applies a target before its start time, unless a value is set at that time.
  gain.setTargetAtTime = (target, startTime, timeConstant) => {
    const startValue = getValueAt(startTime);
    getValueAt = (time) =>
      target + (startValue - target) * Math.exp((startTime - time) / timeConstant);
    setValueAtTime(startValue, startTime);
    return setTargetAtTime(target, startTime, timeConstant);
  };

  // The library applies a held ramp after the events that follow it. Dropping the ramp gives the
  // right output from `time` on, but not for the part of the ramp before it.
  gain.cancelAndHoldAtTime = (time) => gain.cancelScheduledValues(time);

  return node;
}
