/** One row per frame, one column per frequency bin. */
export type Matrix = Float32Array[];

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  const values = new Float32Array(rowCount * columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    values.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Returns a matrix of the same size, with each `output` row filled in by `fillRow`. */
export function mapRows(
  matrix: Matrix,
  fillRow: (output: Float32Array, row: Float32Array, frame: number) => void,
): Matrix {
  const result = createMatrix(matrix.length, matrix[0]?.length ?? 0);
  result.forEach((output, frame) => {
    const row = matrix[frame];
    if (row) fillRow(output, row, frame);
  });
  return result;
}

/** Adds `weight` × `row` to `target`. A row outside its matrix counts as zeros. */
export function addRow(target: Float32Array, row: Float32Array | undefined, weight: number): void {
  if (!row) return;
  for (let bin = 0; bin < target.length; bin++) {
    target[bin] = (target[bin] ?? 0) + weight * (row[bin] ?? 0);
  }
}

/** Returns `matrix` minus `weight` × `subtrahend` as it was `delayFrames` earlier. */
export function subtractMatrix(matrix: Matrix, subtrahend: Matrix, weight = 1, delayFrames = 0) {
  return mapRows(matrix, (output, row, frame) => {
    output.set(row);
    addRow(output, subtrahend[frame - delayFrames], -weight);
  });
}

/** Returns the mean of each value and those within `radius` frames of it. */
export function averageOverTime(matrix: Matrix, radius: number): Matrix {
  const sums = new Float32Array(matrix[0]?.length ?? 0);
  for (const row of matrix.slice(0, radius)) addRow(sums, row, 1);

  return mapRows(matrix, (output, _, frame) => {
    addRow(sums, matrix[frame + radius], 1);
    addRow(sums, matrix[frame - radius - 1], -1);
    const frameCount = Math.min(frame + radius + 1, matrix.length) - Math.max(frame - radius, 0);
    addRow(output, sums, 1 / frameCount);
  });
}

/** Returns the mean of each value and those within `radius` bins of it. */
export function averageOverFrequency(matrix: Matrix, radius: number): Matrix {
  return mapRows(matrix, (output, row) => {
    let sum = 0;
    let startBin = 0;
    let endBin = 0;
    for (let bin = 0; bin < row.length; bin++) {
      while (endBin <= bin + radius && endBin < row.length) sum += row[endBin++] ?? 0;
      if (startBin < bin - radius) sum -= row[startBin++] ?? 0;
      output[bin] = sum / (endBin - startBin);
    }
  });
}
