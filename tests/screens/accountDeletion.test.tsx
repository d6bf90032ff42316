import { act, screen, waitFor } from '@testing-library/react-native';

import { requestTestUser } from '@/dev/scenario';
import { deleteRemoteAccount, isAccountDeleted } from '@/lib/api/account';
import { listOwnerKeys } from '@/lib/storage/loadPartition';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { answerSignInPage } from '@/tests/helpers/signInPage';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';
import { createCatchInputs } from '@/tests/helpers/sync/sampleRecords';

let user;
let app;
beforeEach(async () => {
  user = await requestTestUser('subscriber', {
    subSource: 'store',
    subWillRenew: true,
  });
  app = await renderApp('/account', {
    login: user,
    isOnline: false,
    records: createCatchInputs(2),
  });
  await pressButton('Delete account');
});

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete everything');
  await screen.findByText('Erased from this phone');
}

async function signIn({ account }) {
  answerSignInPage(app.services, { email: account.email });
  await pressButton('Sign in');
  await pressButton('Continue with Google');
}

function isDeletedOnServer(userId = app.userId) {
  return isAccountDeleted(app.services.firebase.firestore, userId);
}

function listStoredKeys() {
  return listOwnerKeys(app.services.storage, app.userId);
}

test('the screen warns that the store keeps billing', async () => {
  expect(
    await screen.findByText('Your subscription will keep billing')
  ).toBeOnTheScreen();
});

test('the screen offers an export', async () => {
  await pressButton(/^Export your journal/);

  await waitFor(() =>
    expect(app.services.sharing.shareJsonFile).toHaveBeenCalled()
  );
});

test('canceling the dialog keeps the records', async () => {
  await pressButton('Delete my account');

  await pressButton('Cancel');

  expect(await screen.findByText('2 catches')).toBeOnTheScreen();
});

test('offline, the phone is wiped at once', async () => {
  await confirmDeletion();

  expect(await listStoredKeys()).toEqual([]);
});

test('offline, the screen says that the request is saved', async () => {
  await confirmDeletion();

  expect(
    screen.getByText(/You're offline, so your request is saved/)
  ).toBeOnTheScreen();
});

test('the request is sent on reconnect, also after a restart', async () => {
  await confirmDeletion();
  await app.restartApp('/account');
  await pressButton('Details');

  await app.setOnline(true);

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await isDeletedOnServer()).toBe(true);
});

test('the credentials are dropped once the request is sent', async () => {
  await confirmDeletion();

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.services.firebase.auth.currentUser).toBeNull()
  );
});

test("another phone's deletion wipes this phone", async () => {
  const otherPhone = await connectTestUser(user);
  await deleteRemoteAccount(otherPhone.functions, app.userId);

  await app.setOnline(true);

  expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
  expect(await listStoredKeys()).toEqual([]);
});

describe('with a revoked session', () => {
  beforeEach(async () => {
    await act(() => app.services.firebase.auth.signOut());
  });

  it('a refused sync wipes nothing', async () => {
    const storedKeys = await listStoredKeys();
    await pressButton('Back');

    await app.setOnline(true);

    await screen.findByText("Can't confirm your account");
    expect(await listStoredKeys()).toEqual(storedKeys);
  });

  it('signing in again completes the deletion', async () => {
    await confirmDeletion();
    await app.setOnline(true);

    await signIn(user);

    expect(
      await screen.findByText('Your account is deleted')
    ).toBeOnTheScreen();
    expect(await isDeletedOnServer()).toBe(true);
  });

  it('the queued request does not delete the next account that signs in', async () => {
    const otherUser = await requestTestUser('free');
    await confirmDeletion();
    await pressButton('Back');
    await app.setOnline(true);

    await signIn(otherUser);

    await screen.findByText('Everything is backed up');
    expect(await isDeletedOnServer(otherUser.account.userId)).toBe(false);
  });
});
