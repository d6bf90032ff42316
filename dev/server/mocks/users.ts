import { json, Router } from 'express';

import { createTestUser } from '../createTestUser';
import type { MockService } from './mockService';

/** Creates test users for clients that cannot load the Admin SDK. */
export const usersMock: MockService = {
  path: '/users',
  router: Router().post('/', json(), async ({ body }, response) => {
    response.json(await createTestUser(body.kind, body.profile));
  }),
};
