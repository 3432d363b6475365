/** A band is eight frequency bins, 31 Hz. Values that vary slowly are computed once per band. */
const BAND_BITS = 3;
const BAND_BINS = 1 << BAND_BITS;
/** 125 Hz. */
const NEIGHBOURHOOD_RADIUS_BINS = 32;

export function getBand(bin: number): number {
  return bin >> BAND_BITS;
}

/** Returns, for each band, the mean of `row` over that band and its neighbourhood. */
export function averageAroundBands(row: Float32Array): Float32Array {
  const means = new Float32Array(Math.ceil(row.length / BAND_BINS));
  let sum = 0;
  let startBin = 0;
  let endBin = 0;
  for (let band = 0; band < means.length; band++) {
    const nextStartBin = band * BAND_BINS - NEIGHBOURHOOD_RADIUS_BINS;
    const nextEndBin = Math.min((band + 1) * BAND_BINS + NEIGHBOURHOOD_RADIUS_BINS, row.length);
    while (endBin < nextEndBin) sum += row[endBin++] ?? 0;
    while (startBin < nextStartBin) sum -= row[startBin++] ?? 0;
    means[band] = sum / (endBin - startBin);
  }
  return means;
}
