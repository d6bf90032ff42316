import '../emulatorEnvironment';

import { Router } from 'express';

import {
  generateKitCode,
  saveKitCodes,
} from '@/functions/src/subscriptions/kitCodes';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { formatKitCode } from '@/lib/domain/subscription/kitCode';

import type { MockService } from './mockService';

/** Creates kit codes for clients that cannot load the Admin SDK. */
export const kitCodesMock: MockService = {
  path: '/kit-codes',
  router: Router().post('/', async (_request, response) => {
    const code = generateKitCode();
    await saveKitCodes([code], RISEFORM_KIT_ID);
    response.json(formatKitCode(code));
  }),
};
