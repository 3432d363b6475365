import { clamp } from '@tactwell/core/math';

/** One row per frame, one column per frequency bin or band. */
export type Matrix = Float32Array[];

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  const values = new Float32Array(rowCount * columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    values.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Returns the row of `frame`, or the nearest row if `frame` is outside the matrix. */
export function getRow(matrix: Matrix, frame: number): Float32Array {
  const row = matrix[clamp(frame, 0, matrix.length - 1)];
  if (!row) throw new RangeError('matrix is empty');
  return row;
}

/** Returns the mean of each value and those within `radius` frames of it. */
export function averageOverTime(matrix: Matrix, radius: number): Matrix {
  const windowMean = new Float32Array(matrix[0]?.length ?? 0);
  const means = createMatrix(matrix.length, windowMean.length);
  if (matrix.length === 0) return means;

  // The window starts wholly before the matrix, where every row equals the first.
  const weight = 1 / (2 * radius + 1);
  windowMean.set(getRow(matrix, 0));
  for (let frame = -radius; frame < matrix.length; frame++) {
    const entering = getRow(matrix, frame + radius);
    const leaving = getRow(matrix, frame - radius - 1);
    for (let column = 0; column < windowMean.length; column++) {
      const change = (entering[column] ?? 0) - (leaving[column] ?? 0);
      windowMean[column] = (windowMean[column] ?? 0) + weight * change;
    }
    if (frame >= 0) getRow(means, frame).set(windowMean);
  }
  return means;
}
