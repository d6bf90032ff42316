import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
  type TensorDetails,
} from '@litertjs/core';

import type { LoadedModel, TensorInfo } from '@/lib/services/modelRuntime';

function printLiteRtError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** Loads LiteRT's WebAssembly module from `wasmDirectory`, once per process. */
export function startLiteRt(wasmDirectory: string): Promise<unknown> {
  const liteRtPromise = getGlobalLiteRtPromise();
  if (liteRtPromise) return liteRtPromise;
  // Emscripten reads its options from the global `Module`.
  Object.assign(globalThis, { Module: { printErr: printLiteRtError } });
  return loadLiteRt(wasmDirectory);
}

function describeTensor({ name, dtype, shape }: TensorDetails): TensorInfo {
  return { name, dataType: dtype, shape: Array.from(shape) };
}

/**
 * Compiles a model with uint8 inputs, from its URL or its bytes. `startLiteRt`
 * must have resolved. Runs in Node and in a browser.
 */
export async function compileLiteRtModel(
  source: string | Uint8Array
): Promise<LoadedModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const inputs = model.getInputDetails().map(describeTensor);
  const outputs = model.getOutputDetails().map(describeTensor);

  async function run(inputBuffers: ArrayBuffer[]): Promise<ArrayBuffer[]> {
    const inputTensors = inputBuffers.map(
      (buffer, index) =>
        new Tensor(new Uint8Array(buffer), [...inputs[index].shape])
    );
    try {
      const outputTensors = await model.run(inputTensors);
      return outputTensors.map((tensor) => {
        const { buffer } = tensor.toTypedArray().slice();
        tensor.delete();
        return buffer;
      });
    } finally {
      inputTensors.forEach((tensor) => tensor.delete());
    }
  }

  return { inputs, outputs, run };
}
