import { assertConvergence } from '@/tests/helpers/sync/convergenceProperty';
import { USER_ID } from '@/tests/helpers/sync/createDevice';
import { createFakeRemoteRecords } from '@/tests/helpers/sync/fakeRemoteRecords';

const SCHEDULE_COUNT = process.env.CI ? 200 : 1000;

it(`converges on the last write in ${SCHEDULE_COUNT} random fault schedules`, () =>
  assertConvergence(
    async () => ({ server: createFakeRemoteRecords(), userId: USER_ID }),
    SCHEDULE_COUNT
  ));
