import { screen, waitFor } from '@testing-library/react-native';

import { requestTestUser } from '@/dev/scenario';
import { chooseRise } from '@/tests/helpers/identifyActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';

async function savePhotographedHatch() {
  await pressButton('Take photo');
  await pressButton('Identify this');
  await pressButton('Manual Selection');
  await pressButton('Mayfly nymph');
  await chooseRise('No visible rises');
  await pressButton('Save to Hatch Log');
  await screen.findByRole('button', { name: 'View in Hatch Log' });
}

test('a hatch saved offline is pending until the phone reconnects', async () => {
  const { restartApp, setOnline } = await renderApp('/identify', {
    login: 'subscriber',
    isOnline: false,
  });
  await savePhotographedHatch();
  await restartApp('/journal');
  expect(
    await screen.findByRole('button', { name: /^Mayfly nymph/ })
  ).toHaveTextContent(/Waiting to sync/);

  await setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('a second device shows the hatch with its photo', async () => {
  const login = await requestTestUser('subscriber');
  const { services: firstDevice } = await renderApp('/identify', { login });
  await savePhotographedHatch();
  const [{ photoUri, photoRemoteKey }] = await readStoredRecords(
    firstDevice,
    'identifications'
  );
  await waitFor(async () => {
    expect(await readStoredRecords(firstDevice, 'hatches')).toMatchObject([
      { syncState: 'synced' },
    ]);
    expect(await firstDevice.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(`photoTasks/${photoRemoteKey}`)
    );
  });
  await screen.unmountAsync();

  const { services: secondDevice } = await renderApp('/journal', { login });
  await pressButton(/^Mayfly nymph/);

  expect(
    await screen.findByRole('button', { name: 'View photo' })
  ).toBeOnTheScreen();
  const uploadedBytes = await firstDevice.files.readFile(photoUri);
  const downloadedBytes = await secondDevice.files.readFile(photoUri);
  expect(Buffer.compare(downloadedBytes, uploadedBytes)).toBe(0);
});
