import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createRemoteRecords } from '@/lib/api/records';
import { emitForegroundEvent } from '@/tests/helpers/emitForegroundEvent';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { createFailedSyncScenario } from '@/tests/helpers/sync/createFailedSyncScenario';
import { createMemoryMediaStore } from '@/tests/helpers/sync/memoryMediaStore';
import {
  createCatchInputs,
  SAMPLE_RECORDS,
  SAMPLE_TIME,
} from '@/tests/helpers/sync/sampleRecords';

describe("Home's badge", () => {
  it('counts pending records until the phone reconnects', async () => {
    const { setOnline } = await renderApp('/', {
      login: 'free',
      isOnline: false,
      records: createCatchInputs(2),
    });
    await screen.findByRole('button', { name: '2 to sync' });

    await setOnline(true);

    expect(
      await screen.findByRole('button', { name: 'Up to date' })
    ).toBeOnTheScreen();
  });

  it('opens a list that offers sign-in for local records', async () => {
    await renderApp('/', { isOnline: false, records: createCatchInputs(1) });

    await pressButton('1 to sync');

    expect(await screen.findByText('Only on this phone')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Sign in to sync' })
    ).toBeOnTheScreen();
  });
});

describe('failed records', () => {
  let mediaStore;
  beforeEach(async () => {
    mediaStore = createMemoryMediaStore();
    const { services } = await renderApp('/sync', {
      ...(await createFailedSyncScenario()),
      services: { mediaStore },
    });
    await services.files.writeFile('photos/photo-1.jpg', Uint8Array.of(1));
  });

  it('show their causes', async () => {
    expect(
      await screen.findByText("Riseform didn't accept this change")
    ).toBeOnTheScreen();
    expect(
      screen.getByText("The photo didn't upload after several tries")
    ).toBeOnTheScreen();
  });

  it('can be retried one at a time', async () => {
    await pressButton('Retry Brown trout');

    await waitFor(() => expect(mediaStore.photos.has('photo-1')).toBe(true));
    expect(screen.getByText("1 record didn't sync")).toBeOnTheScreen();
  });

  it('can be retried together', async () => {
    await pressButton('Retry all');

    expect(
      await screen.findByText('Everything is backed up')
    ).toBeOnTheScreen();
  });
});

it('reports a corrupt record beside the readable ones', async () => {
  await renderApp('/sync', {
    isOnline: false,
    records: createCatchInputs(1),
    storedValues: { 'users/local/records/catches/catch-2': 'corrupt' },
  });

  expect(
    await screen.findByText("1 record couldn't be opened")
  ).toBeOnTheScreen();
  expect(await screen.findByText('Brown trout')).toBeOnTheScreen();
});

it("pulls another device's record when the app returns to the foreground", async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { services, userId } = await renderApp('/sync', { login: 'free' });
  await screen.findByRole('button', { name: 'Sync now', disabled: false });
  await screen.findByText('Everything is backed up');
  const record = {
    ...SAMPLE_RECORDS.catches,
    userId,
    updatedAt: SAMPLE_TIME,
    deletedAt: null,
  };
  await createRemoteRecords(services.firebase.firestore).writeRecords(userId, [
    { collection: 'catches', record },
  ]);

  await emitForegroundEvent();

  await waitFor(async () =>
    expect(await services.storage.getAllKeys()).toContain(
      `users/${userId}/records/catches/catch-1`
    )
  );
});

it('a launch deletes a photo that no record or draft refers to', async () => {
  const { services, restartApp } = await renderApp('/sync', {
    isOnline: false,
  });
  await services.files.writeFile('photos/discarded.jpg', new Uint8Array(1));

  await restartApp('/sync');

  await waitFor(async () =>
    expect(await services.files.listFiles('photos')).toEqual([])
  );
});
