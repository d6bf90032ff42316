/** `weights` holds one row of input length per entry of `biases`. */
export interface LinearLayer {
  weights: Float32Array;
  biases: Float32Array;
}

export function computeDotProduct(
  left: Float32Array,
  right: Float32Array
): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
}

/** Adds `scale` times `source` to `target` in place. */
export function addScaled(
  target: Float32Array,
  source: Float32Array,
  scale: number
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] += scale * source[index];
  }
}

export function subtractVectors(
  left: Float32Array,
  right: Float32Array
): Float32Array {
  const difference = left.slice();
  addScaled(difference, right, -1);
  return difference;
}

export function averageVectors(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0].length);
  vectors.forEach((vector) => addScaled(mean, vector, 1 / vectors.length));
  return mean;
}

/** Returns a writable view of the weights of one output. */
export function getWeightRow(
  { weights, biases }: LinearLayer,
  outputIndex: number
): Float32Array {
  const inputCount = weights.length / biases.length;
  const start = outputIndex * inputCount;
  return weights.subarray(start, start + inputCount);
}

export function computeLogits(
  layer: LinearLayer,
  features: Float32Array
): number[] {
  return Array.from(
    layer.biases,
    (bias, index) =>
      bias + computeDotProduct(getWeightRow(layer, index), features)
  );
}
