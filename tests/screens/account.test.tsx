import { act, screen, waitFor } from '@testing-library/react-native';

import { requestTestUser } from '@/dev/scenario';
import { fetchProfile, pushDisplayUnits } from '@/lib/api/profile';
import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import { answerSignInPage } from '@/tests/helpers/signInPage';
import {
  createCatchInputs,
  SAMPLE_RECORDS,
} from '@/tests/helpers/sync/sampleRecords';

let user;
beforeEach(async () => {
  user = await requestTestUser('subscriber');
});

function renderOfflineAccount(records = createCatchInputs(2)) {
  return renderApp('/account', { login: user, isOnline: false, records });
}

async function signIn({ services, setOnline }, { account }) {
  await setOnline(true);
  answerSignInPage(services, { email: account.email });
  await pressButton('Sign in');
  await pressButton('Continue with Google');
  await screen.findByText('Everything is backed up');
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

function waitForServerUnits({ services }, displayUnits) {
  return waitFor(async () =>
    expect(
      await fetchProfile(services.firebase.firestore, user.account.userId)
    ).toMatchObject({ displayUnits })
  );
}

describe('session', () => {
  it('survives a restart with no network', async () => {
    const { restartApp } = await renderOfflineAccount();

    await restartApp('/account');

    expect(await screen.findByText(user.account.email)).toBeOnTheScreen();
  });

  it('asks for sign-in once Firebase has dropped the credentials', async () => {
    const { services } = await renderOfflineAccount();

    await act(() => services.firebase.auth.signOut());

    expect(
      await screen.findByText('Your sign-in has expired')
    ).toBeOnTheScreen();
  });

  it('syncs the records of a revoked session after the next sign-in', async () => {
    const app = await renderOfflineAccount();
    await act(() => app.services.firebase.auth.signOut());

    await signIn(app, user);
    await pressButton('Back');

    expect(await screen.findByText('2 catches')).toBeOnTheScreen();
  });
});

describe('units', () => {
  it('apply at once while offline', async () => {
    await renderOfflineAccount();

    await pressControl('radio', 'Metric');

    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });

  it('reach the server on reconnect', async () => {
    const app = await renderOfflineAccount();
    await pressControl('radio', 'Metric');

    await app.setOnline(true);

    await waitForServerUnits(app, 'metric');
  });

  it('reach the server after sign-in, when chosen before it', async () => {
    const app = await renderApp('/account');
    await pressControl('radio', 'Metric');

    await signIn(app, user);

    await waitForServerUnits(app, 'metric');
  });

  it('follow another phone after "Sync now"', async () => {
    const { services, userId } = await renderApp('/account', { login: user });
    await screen.findByText('Everything is backed up');
    await pushDisplayUnits(services.firebase.firestore, userId, 'metric');

    await pressButton('Sync now');

    expect(
      await screen.findByRole('radio', { name: 'Metric', checked: true })
    ).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the records of every collection', async () => {
    const { services } = await renderOfflineAccount(
      COLLECTION_NAMES.map((collection) => ({
        collection,
        fields: SAMPLE_RECORDS[collection],
      }))
    );
    const { shareJsonFile } = services.sharing;

    await pressButton(/^Export your journal/);

    await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());
    const [, json] = shareJsonFile.mock.lastCall;
    expect(JSON.parse(json).records).toMatchObject(
      Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, [SAMPLE_RECORDS[name]]])
      )
    );
  });

  it('reports a file that cannot be written', async () => {
    const { services } = await renderOfflineAccount();
    services.sharing.shareJsonFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/^Export your journal/);

    expect(
      await screen.findByText("Couldn't export your journal")
    ).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('says how many records are pending', async () => {
    await renderOfflineAccount();

    await pressButton('Sign out');

    expect(
      await screen.findByText(/^2 records haven't synced yet/)
    ).toBeOnTheScreen();
  });

  it("drops the account's subscription", async () => {
    await renderOfflineAccount();

    await signOut();

    expect(
      await screen.findByRole('button', { name: 'Unlock everything' })
    ).toBeOnTheScreen();
  });

  it("keeps the pending records for the account's next sign-in", async () => {
    const app = await renderOfflineAccount();
    await signOut();

    await signIn(app, user);
    await pressButton('Back');

    expect(await screen.findByText('2 catches')).toBeOnTheScreen();
  });

  it("shows a second account none of the first's records", async () => {
    const app = await renderOfflineAccount();
    await signOut();

    await signIn(app, await requestTestUser('free'));
    await pressButton('Delete account');

    expect(await screen.findByText('0 catches')).toBeOnTheScreen();
  });
});
