import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { deviceModelRuntime } from '@/lib/services/device/deviceModelRuntime';
import { getBundledModelUri } from '@/lib/services/device/getBundledModelUri';

jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));

test('the bundled model loads from a local file, on the CPU', async () => {
  const localUri = 'file:///cache/classifier.tflite';
  jest.spyOn(Asset, 'fromModule').mockReturnValue({
    uri: 'assets_model_classifier',
    downloadAsync: async () => ({ localUri }),
  });

  await deviceModelRuntime.loadModel(await getBundledModelUri());

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: localUri }, []);
});
