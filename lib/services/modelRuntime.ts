export interface TensorInfo {
  name: string;
  /** A TensorFlow Lite type name, such as `uint8` or `float32`. */
  dataType: string;
  shape: readonly number[];
}

/** A TensorFlow Lite model with allocated tensors. */
export interface LoadedModel {
  readonly inputs: readonly TensorInfo[];
  readonly outputs: readonly TensorInfo[];
  /**
   * Takes one buffer per entry of `inputs` and returns one per entry of
   * `outputs`. An implementation need not check byte lengths or allow
   * concurrent calls, and may overwrite the returned buffers on the next call.
   */
  run(inputBuffers: ArrayBuffer[]): Promise<ArrayBuffer[]>;
}

export interface ModelRuntime {
  /** Loads the `.tflite` file at `uri` for inference on the CPU. */
  loadModel(uri: string): Promise<LoadedModel>;
}
