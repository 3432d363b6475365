import FFT from 'fft.js';
import { renderNoiseBurst } from './impacts.ts';
import { createSilence, type LoopContext } from './loop.ts';
import { addEvent, readSample, type Signal } from './signal.ts';

function convolveSignals(first: Signal, second: Signal): Signal {
  const frameCount = first.length + second.length - 1;
  const fft = new FFT(2 ** Math.ceil(Math.log2(frameCount)));

  /** Returns interleaved real and imaginary parts. */
  function getSpectrum(signal: Signal): Float32Array {
    const padded = new Float32Array(fft.size);
    const spectrum = new Float32Array(2 * fft.size);
    padded.set(signal);
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  }

  const product = getSpectrum(first);
  const factor = getSpectrum(second);
  for (let index = 0; index < product.length; index += 2) {
    const real = readSample(product, index);
    const imaginary = readSample(product, index + 1);
    const factorReal = readSample(factor, index);
    const factorImaginary = readSample(factor, index + 1);
    product[index] = real * factorReal - imaginary * factorImaginary;
    product[index + 1] = real * factorImaginary + imaginary * factorReal;
  }

  const output = new Float32Array(product.length);
  fft.inverseTransform(output, product);
  return new Float32Array(frameCount).map((_, frame) => readSample(output, 2 * frame));
}

/** Returns the reverberation of `loop` alone. `decaySeconds` is its time constant. */
export function createReverb(context: LoopContext, loop: Signal, decaySeconds: number): Signal {
  const impulseResponse = renderNoiseBurst(context.random, 900, decaySeconds, 0.2);
  const reverb = createSilence(context);
  addEvent(reverb, convolveSignals(loop, impulseResponse), 0);
  return reverb;
}
