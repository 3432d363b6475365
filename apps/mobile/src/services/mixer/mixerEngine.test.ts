import { MAX_MIX_AMPLITUDE, SOUND_IDS } from '@tactwell/core/mixer';
import { describe, expect, it } from 'vitest';
import { createConstantAudio, startOfflineMixer } from '@test/mixer/offlineMixer.ts';
import { getSampleSteps, measurePeak } from '@test/support/levels.ts';

const SAMPLE_RATE = 8000;
const RAIN = { soundId: 'rain', volume: 1 };
const FAN = { soundId: 'fan', volume: 1 };

async function startRain({ durationSeconds = 5, remainingSeconds = null } = {}) {
  const audio = createConstantAudio({ sampleRate: SAMPLE_RATE, durationSeconds });
  const mixer = await startOfflineMixer(audio, [RAIN], remainingSeconds);

  async function setLayersAt(seconds, layers) {
    audio.advanceClockTo(seconds);
    mixer.engine.setLayers(layers);
    await mixer.waitForDecoding();
  }

  /** Returns the output relative to one layer at full volume. */
  async function renderVolumes() {
    return (await audio.renderSamples()).map((sample) => sample / (0.5 * MAX_MIX_AMPLITUDE));
  }

  async function renderVolumesAt(times) {
    const volumes = await renderVolumes();
    return times.map((seconds) => Number(volumes[Math.round(seconds * SAMPLE_RATE)].toFixed(3)));
  }

  return { ...mixer, audio, setLayersAt, renderVolumes, renderVolumesAt };
}

describe('layers', () => {
  it('applies volumes and toggles live', async () => {
    const { setLayersAt, renderVolumesAt } = await startRain();
    await setLayersAt(1, [{ ...RAIN, volume: 0.5 }]);
    await setLayersAt(2, [
      { ...RAIN, volume: 0.5 },
      { ...FAN, volume: 0.3 },
    ]);
    await setLayersAt(3, [{ ...FAN, volume: 0.3 }]);
    expect(await renderVolumesAt([0.2, 1.2, 2.2, 3.2])).toEqual([1, 0.5, 0.8, 0.3]);
  });

  it('starts, changes and stops without a step', async () => {
    const { audio, engine, setLayersAt, renderVolumes } = await startRain();
    await setLayersAt(1, [{ ...RAIN, volume: 0 }]);
    await setLayersAt(2, [FAN]);
    audio.advanceClockTo(3);
    engine.stop();
    expect(measurePeak(getSampleSteps(await renderVolumes()))).toBeCloseTo(0.01, 2);
  });

  it('limits eight coinciding peaks to the headroom that clicks leave', async () => {
    const { audio, setLayersAt } = await startRain();
    await setLayersAt(
      1,
      SOUND_IDS.map((soundId) => ({ soundId, volume: 1 })),
    );
    expect(measurePeak(await audio.renderSamples())).toBeCloseTo(0.4, 3);
  });

  it('keeps a sound decoded through a pause and a volume change', async () => {
    const { audio, engine, setLayersAt } = await startRain();
    engine.stop();
    await setLayersAt(1, [{ ...RAIN, volume: 0.2 }]);
    expect(audio.context.decodeAudioData).toHaveBeenCalledTimes(1);
  });

  it('releases a sound that is turned off', async () => {
    const { audio, setLayersAt } = await startRain();
    await setLayersAt(1, []);
    await setLayersAt(2, [RAIN]);
    expect(audio.context.decodeAudioData).toHaveBeenCalledTimes(2);
  });

  it('plays a sound once when it is toggled during its decoding', async () => {
    const { engine, setLayersAt, renderVolumesAt } = await startRain();
    engine.setLayers([FAN]);
    engine.setLayers([]);
    await setLayersAt(0, [FAN]);
    expect(await renderVolumesAt([1])).toEqual([1]);
  });
});

describe('a one-minute sleep timer', () => {
  const startWithTimer = () => startRain({ durationSeconds: 110, remainingSeconds: 60 });

  it('fades linearly over the last 30 s without further calls', async () => {
    const { renderVolumesAt } = await startWithTimer();
    expect(await renderVolumesAt([1, 30, 37.5, 45, 57, 60, 61])).toEqual([
      1, 1, 0.75, 0.5, 0.1, 0, 0,
    ]);
  });

  it('reports its end once, at 60 s', async () => {
    const { audio, onFadeEnded, setLayersAt } = await startWithTimer();
    await setLayersAt(59.99, [RAIN, FAN]);
    expect(onFadeEnded).not.toHaveBeenCalled();
    audio.advanceClockTo(60);
    expect(onFadeEnded).toHaveBeenCalledOnce();
  });

  it('gives a later layer the same fade and stop', async () => {
    const { audio, onFadeEnded, setLayersAt, renderVolumesAt } = await startWithTimer();
    await setLayersAt(40, [FAN]);
    audio.advanceClockTo(60);
    expect(onFadeEnded).toHaveBeenCalledOnce();
    expect(await renderVolumesAt([45, 60])).toEqual([0.5, 0]);
  });

  it.each([10, 45])('plays at full volume past the deadline if cancelled at %i s', async (time) => {
    const { audio, engine, renderVolumesAt } = await startWithTimer();
    audio.advanceClockTo(time);
    engine.setRemainingSeconds(null);
    expect(await renderVolumesAt([46, 60, 100])).toEqual([1, 1, 1]);
  });

  it('restores the volume gradually when cancelled during the fade', async () => {
    const { audio, engine, renderVolumesAt } = await startWithTimer();
    audio.advanceClockTo(45);
    engine.setRemainingSeconds(null);
    expect(await renderVolumesAt([45, 45.125, 45.25])).toEqual([0.5, 0.75, 1]);
  });

  it('is replaced by a new timer', async () => {
    const { audio, engine, renderVolumesAt } = await startWithTimer();
    audio.advanceClockTo(45);
    engine.setRemainingSeconds(60);
    expect(await renderVolumesAt([60, 75, 90, 105])).toEqual([1, 1, 0.5, 0]);
  });

  it('resumes at 0.5 with 15 s left', async () => {
    const { renderVolumesAt } = await startRain({ durationSeconds: 16, remainingSeconds: 15 });
    expect(await renderVolumesAt([0.15, 7.5, 15])).toEqual([0.495, 0.25, 0]);
  });

  it('leaves the next start at full volume', async () => {
    const { audio, engine, renderVolumesAt } = await startWithTimer();
    audio.advanceClockTo(61);
    engine.start(null);
    expect(await renderVolumesAt([61.2])).toEqual([1]);
  });
});
