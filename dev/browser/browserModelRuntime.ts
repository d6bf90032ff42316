import {
  compileLiteRtModel,
  startLiteRt,
} from '@/functions/src/secondOpinion/inference/liteRtModel';
import type { ModelRuntime } from '@/lib/services/modelRuntime';

import { getMockServerUrl } from '../config';

export function startBrowserLiteRt(): Promise<unknown> {
  return startLiteRt(`${getMockServerUrl(location.hostname)}/litert/`);
}

export const browserModelRuntime: ModelRuntime = {
  async loadModel(uri) {
    await startBrowserLiteRt();
    return compileLiteRtModel(uri);
  },
};
