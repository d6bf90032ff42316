import { screen, waitFor } from '@testing-library/react-native';
import { doc, getDoc } from 'firebase/firestore/lite';

import { requestTestUser } from '@/dev/scenario';
import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import { getMonthKey } from '@/lib/domain/subscription/usage';
import { addDaysToNow } from '@/tests/helpers/addDaysToNow';
import { createUsageValues } from '@/tests/helpers/factories/usage';
import { DUN_MATCH_PATH } from '@/tests/helpers/identifyActions';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import { SAMPLE_RECORDS } from '@/tests/helpers/sync/sampleRecords';

const OFFLINE = { isOnline: false };

async function restartAfterDays(
  { services, restartApp },
  dayCount,
  path = '/'
) {
  services.clock.setNow(addDaysToNow(dayCount));
  await restartApp(path);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function waitForDocument({ services }, path, expectedFields) {
  return waitFor(async () => {
    const snapshot = await getDoc(doc(services.firebase.firestore, path));
    expect(snapshot.data()).toMatchObject(expectedFields);
  });
}

describe('free identifications', () => {
  test.each(['/', '/identify'])('%s shows how many are left', async (path) => {
    await renderApp(path, { ...OFFLINE, storedValues: createUsageValues(2) });

    await expectText('1 free ID left');
  });

  test('leaving before Match Result counts no identification', async () => {
    const app = await renderApp('/identify/manual', OFFLINE);
    await pressButton('Mayfly dun');
    await screen.findByText('Read the rise');

    await app.restartApp();

    await expectText('3 free IDs left');
  });

  test('a changed rise counts no second identification', async () => {
    const app = await renderApp(DUN_MATCH_PATH, OFFLINE);
    await pressButton('Sipping');
    await pressControl('radio', 'Splashy');

    await app.restartApp();

    await expectText('2 free IDs left');
  });

  test('the server counts an offline identification after it syncs', async () => {
    const app = await renderApp(DUN_MATCH_PATH, { ...OFFLINE, login: 'free' });
    await screen.findByText('Tie this on');

    await app.setOnline(true);

    await waitForDocument(app, `users/${app.userId}`, { freeIdsUsedMonth: 1 });
  });

  test('a new device takes the count of the account', async () => {
    const login = await requestTestUser('free', {
      freeIdsMonth: getMonthKey(Date.now()),
      freeIdsUsedMonth: 3,
    });

    await renderApp('/', { login });

    await expectText('No free IDs left');
  });

  describe('once all are used', () => {
    let app;
    beforeEach(async () => {
      app = await renderApp('/account', {
        ...OFFLINE,
        login: 'free',
        storedValues: createUsageValues(3),
      });
    });

    test('the next month has three', async () => {
      await restartAfterDays(app, 32);

      await expectText('3 free IDs left');
    });

    test('setting the clock back does not reset the count', async () => {
      await restartAfterDays(app, -32);

      await expectText('No free IDs left');
    });

    test('server time corrects a clock that ran ahead', async () => {
      await restartAfterDays(app, 32);

      await app.setOnline(true);

      await expectText('No free IDs left');
    });

    test('signing out does not reset the count', async () => {
      await pressButton('Sign out');
      await pressButton('Yes, sign out');
      await waitFor(() =>
        expect(app.services.firebase.auth.currentUser).toBeNull()
      );

      await app.restartApp();

      await expectText('No free IDs left');
    });

    test('subscribing continues the identification', async () => {
      await app.restartApp('/identify');
      await app.setOnline(true);

      await pressButton('Subscribe');

      expect(
        await screen.findByRole('button', { name: 'Manual Selection' })
      ).toBeOnTheScreen();
    });
  });
});

describe('a cached subscription that expired a day ago', () => {
  let app;
  beforeEach(async () => {
    const login = await requestTestUser('subscriber', {
      subExpiresAt: addDaysToNow(-1),
    });
    app = await renderApp('/account', { ...OFFLINE, login });
  });

  test('is trusted offline', () => expectText('Active'));

  test('ends when the server is reached', async () => {
    await app.setOnline(true);

    await expectText('Ended');
  });

  test('stays ended after the grace when the clock is set back', async () => {
    await restartAfterDays(app, 2);

    await restartAfterDays(app, -5, '/account');

    await expectText('Ended');
  });
});

describe('an expired subscriber', () => {
  const scenario = {
    login: 'expired',
    records: COLLECTION_NAMES.map((collection) => ({
      collection,
      fields: SAMPLE_RECORDS[collection],
    })),
  };

  test('keeps the linked kit', async () => {
    await renderApp('/', { login: 'expired' });

    await expectText('200 flies');
  });

  test('exports every record', async () => {
    const { services } = await renderApp('/account', {
      ...scenario,
      ...OFFLINE,
    });
    const { shareJsonFile } = services.sharing;

    await pressButton(/^Export your journal/);

    await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());
    const { records } = JSON.parse(shareJsonFile.mock.lastCall[1]);
    for (const name of COLLECTION_NAMES)
      expect(records[name]).toMatchObject([SAMPLE_RECORDS[name]]);
  });

  test('syncs every record', async () => {
    const app = await renderApp('/', scenario);

    for (const name of COLLECTION_NAMES) {
      const fields = SAMPLE_RECORDS[name];
      await waitForDocument(
        app,
        `users/${app.userId}/${name}/${fields.id}`,
        fields
      );
    }
  });
});
