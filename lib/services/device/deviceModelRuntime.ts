import { loadTensorflowModel } from 'react-native-fast-tflite';

import type { ModelRuntime } from '../modelRuntime';

export const deviceModelRuntime: ModelRuntime = {
  // The empty delegate list selects the CPU. GPU delegates abort the process on some phones.
  loadModel: (uri) => loadTensorflowModel({ url: uri }, []),
};
