import { signInWithCustomToken } from 'firebase/auth';

import type { UserProfile } from '@/lib/domain/user';
import type { Services } from '@/lib/services/services';
import type { RecordInput } from '@/lib/storage/recordChanges';
import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import { createRecordStore } from '@/lib/store/recordStore';
import { loadSessionStore } from '@/lib/store/sessionStore';

import { getMockServerUrl } from './config';
import type { FakePurchaseOutcome } from './fakes/createFakeBilling';
import type { FakeCameraState } from './fakes/createFakeCamera';
import type { FakeLocationState } from './fakes/createFakeLocation';
import type { LoginKind, TestUser } from './logins';
import { postJson } from './postJson';

/** The state in which a test, screenshot or benchmark launches the app. */
export interface Scenario {
  /** A kind creates a new user. Without `login`, sign-in has been skipped. */
  login?: LoginKind | TestUser;
  /** Opens the welcome screen. */
  isFirstLaunch?: boolean;
  isOnline?: boolean;
  /** The device clock's time at launch. */
  now?: number;
  location?: FakeLocationState;
  camera?: FakeCameraState;
  /** False imitates a build without a Google Maps key. */
  hasMapsKey?: boolean;
  purchaseOutcome?: FakePurchaseOutcome;
  /** Saved on the device, and not yet synced. */
  records?: RecordInput[];
  /** Values to store as JSON, by storage key. */
  storedValues?: Record<string, unknown>;
}

/** Creates a user in the emulators, so that tests share no account. */
export async function requestTestUser(
  kind: LoginKind,
  profile: Partial<UserProfile> = {}
): Promise<TestUser> {
  const response = await postJson(`${getMockServerUrl()}/users`, {
    kind,
    profile,
  });
  return response.json();
}

/** Writes the session, records and stored values of `scenario`, before launch. */
export async function seedScenario(
  services: Services,
  scenario: Scenario
): Promise<void> {
  const {
    login,
    isFirstLaunch = false,
    records = [],
    storedValues = {},
  } = scenario;
  const user = typeof login === 'string' ? await requestTestUser(login) : login;

  const session = await loadSessionStore(services.storage);
  await session.saveState({ hasSkippedSignIn: !isFirstLaunch });
  if (user) {
    await signInWithCustomToken(services.firebase.auth, user.customToken);
    await session.saveState({ account: user.account, profile: user.profile });
  }

  const { openOwner, saveRecords } = createRecordStore(services).getState();
  await openOwner(user?.account.userId ?? LOCAL_OWNER_ID);
  await saveRecords(records);

  for (const [key, value] of Object.entries(storedValues)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
}
