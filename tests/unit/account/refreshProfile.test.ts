import { setTimeout as delay } from 'node:timers/promises';

import { refreshProfile } from '@/lib/account/refreshProfile';
import { fetchProfile, pushDisplayUnits } from '@/lib/api/profile';
import { DEFAULT_PROFILE } from '@/lib/domain/user';
import { loadSessionStore } from '@/lib/store/sessionStore';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';

jest.mock('@/lib/api/profile', () => ({
  fetchProfile: jest.fn(),
  pushDisplayUnits: jest.fn(),
}));

const GUIDE_PROFILE = { ...DEFAULT_PROFILE, role: 'guide' };
const firestore = {};

let session;
beforeEach(async () => {
  jest.resetAllMocks();
  fetchProfile.mockResolvedValue(GUIDE_PROFILE);
  session = await loadSessionStore(createMemoryStorage());
  await session.saveState({
    account: { userId: 'angler', displayName: null, email: null },
    pendingDisplayUnits: 'metric',
  });
});

test('pushed units are no longer pending', async () => {
  await refreshProfile(firestore, session);

  expect(session.getState().pendingDisplayUnits).toBeNull();
});

test('the units stay pending after a failed push', async () => {
  pushDisplayUnits.mockRejectedValue(new Error('Timeout'));

  await expect(refreshProfile(firestore, session)).rejects.toThrow('Timeout');

  expect(session.getState().pendingDisplayUnits).toBe('metric');
});

test('units chosen during a push stay pending', async () => {
  pushDisplayUnits.mockImplementation(() =>
    session.saveState({ pendingDisplayUnits: 'imperial' })
  );

  await refreshProfile(firestore, session);

  expect(session.getState().pendingDisplayUnits).toBe('imperial');
});

test('a profile that arrives after sign-out is discarded', async () => {
  pushDisplayUnits.mockImplementation(() =>
    session.saveState({ account: null })
  );

  await refreshProfile(firestore, session);

  expect(session.getState().profile).toEqual(DEFAULT_PROFILE);
});

test('a slow response does not replace the result of a later refresh', async () => {
  fetchProfile.mockReturnValueOnce(delay(20, DEFAULT_PROFILE));

  await Promise.all([
    refreshProfile(firestore, session),
    refreshProfile(firestore, session),
  ]);

  expect(session.getState().profile).toEqual(GUIDE_PROFILE);
});

test('a slow response does not revert a purchase that completed meanwhile', async () => {
  fetchProfile.mockImplementation(async () => {
    await session.saveState({
      profile: { ...DEFAULT_PROFILE, subStatus: 'active' },
    });
    return GUIDE_PROFILE;
  });

  await refreshProfile(firestore, session);

  expect(session.getState().profile).toEqual({
    ...GUIDE_PROFILE,
    subStatus: 'active',
  });
});
