import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { compileLiteRtModel } from '@/functions/src/secondOpinion/inference/liteRtModel';
import type { ModelRuntime } from '@/lib/services/modelRuntime';

import { getMockServerUrl } from '../config';

export function startLiteRt(): Promise<unknown> {
  return (
    getGlobalLiteRtPromise() ??
    loadLiteRt(`${getMockServerUrl(location.hostname)}/litert/`)
  );
}

export const browserModelRuntime: ModelRuntime = {
  async loadModel(uri) {
    await startLiteRt();
    return compileLiteRtModel(uri);
  },
};
