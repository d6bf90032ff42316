import { randomBytes } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import {
  createStoredCatalog,
  createTutorial,
} from '@/tests/helpers/factories/tutorial';
import { getPlayer } from '@/tests/helpers/getPlayer';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { publishAsset } from '@/tools/admin/publishAsset';

const PUBLISHED_PATH = '/learn/tippet-ring';
const OFFLINE = { isOnline: false };

describe('tutorial published after the release', () => {
  async function openPublishedTutorial({ free = true, ...scenario } = {}) {
    const sha256 = await publishAsset(adminFirestore, randomBytes(64), {
      isPaid: !free,
    });
    const tutorial = createTutorial({ mediaUrl: `asset:${sha256}`, free });
    return renderApp(PUBLISHED_PATH, {
      ...scenario,
      storedValues: createStoredCatalog([tutorial]),
    });
  }

  /** Connects with a disk that fills up partway through the first write. */
  async function failFirstDownload({ services: { files }, setOnline }) {
    const { writeFile } = files;
    jest
      .spyOn(files, 'writeFile')
      .mockImplementationOnce(async (path, bytes) => {
        await writeFile(path, bytes.subarray(0, 8));
        throw new Error('ENOSPC');
      });
    await setOnline(true);
    await screen.findByText("The download didn't finish");
  }

  test('plays offline after one download', async () => {
    const app = await openPublishedTutorial({
      free: false,
      login: 'subscriber',
    });
    await screen.findByTestId('video');

    await app.setOnline(false);
    await app.restartApp(PUBLISHED_PATH);
    await screen.findByTestId('video');

    expect(getPlayer().source).toMatch(/^file:.*\.mp4$/);
  });

  test('is marked in the list once downloaded', async () => {
    const app = await openPublishedTutorial();
    await screen.findByTestId('video');

    await app.restartApp('/learn');

    expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
  });

  test('shows its written steps offline before the download', async () => {
    await openPublishedTutorial(OFFLINE);
    await screen.findByText('Not downloaded yet');

    expect(screen.getByText(/^Slide the ring/)).toBeOnTheScreen();
  });

  test('downloads when the connection returns', async () => {
    const app = await openPublishedTutorial(OFFLINE);
    await screen.findByText('Not downloaded yet');

    await app.setOnline(true);

    expect(await screen.findByTestId('video')).toBeOnTheScreen();
  });

  test('deletes the video that it replaces', async () => {
    const { services, setOnline } = await openPublishedTutorial(OFFLINE);
    await services.files.writeFile('videos/replaced.mp4', randomBytes(64));

    await setOnline(true);
    await screen.findByTestId('video');

    expect(await services.files.readFile('videos/replaced.mp4')).toBeNull();
  });

  test('leaves no partial file after a failed write', async () => {
    const app = await openPublishedTutorial(OFFLINE);

    await failFirstDownload(app);

    expect(await app.services.files.listFiles('videos')).toEqual([]);
  });

  test('retries a failed download', async () => {
    await failFirstDownload(await openPublishedTutorial(OFFLINE));

    await pressButton('Try again');

    expect(await screen.findByTestId('video')).toBeOnTheScreen();
  });

  test('previews only its first steps when it is locked', async () => {
    await openPublishedTutorial({ free: false });

    expect(await screen.findByText(/^Leave the ring/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Slide the ring/)).toBeNull();
  });

  test('asks for an update when a newer release bundles its video', async () => {
    const tutorial = createTutorial({ mediaUrl: 'bundled:tippet-ring' });

    await renderApp(PUBLISHED_PATH, {
      ...OFFLINE,
      storedValues: createStoredCatalog([tutorial]),
    });

    expect(await screen.findByText('Update to watch')).toBeOnTheScreen();
  });
});
