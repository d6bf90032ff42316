import { screen } from '@testing-library/react-native';

import { CropEditor } from '@/components/identify/CropEditor';
import {
  chooseRise,
  identifyGalleryPhoto,
} from '@/tests/helpers/identifyActions';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import {
  createDataUri,
  loadBlurredPhoto,
  loadNymphPhoto,
  NYMPH_ILLUSTRATION_PATH,
} from '@/tests/helpers/testPhotos';

const OFFLINE = { isOnline: false };

async function openNotSure(scenario) {
  const app = await renderApp('/identify', scenario);
  await identifyGalleryPhoto(
    app.services,
    await createDataUri(loadBlurredPhoto())
  );
  await screen.findByText('Not sure');
  return app;
}

describe('Capture', () => {
  test('a denied camera offers Settings, the gallery and Manual Selection', async () => {
    await renderApp('/identify', { ...OFFLINE, camera: 'denied' });

    for (const name of [
      'Open Settings',
      'Choose from gallery',
      'Manual Selection',
    ]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('a denied camera still shows the free identifications left', async () => {
    await renderApp('/identify', { ...OFFLINE, camera: 'denied' });
    await screen.findByText('Camera access is off');

    expect(screen.getByText('3 free IDs left')).toBeOnTheScreen();
  });

  test('a camera that fails to start says so', async () => {
    await renderApp('/identify', { ...OFFLINE, camera: 'failed' });

    expect(
      await screen.findByText("The camera didn't start")
    ).toBeOnTheScreen();
  });

  test('the zoom and torch controls reach the preview', async () => {
    const { services } = await renderApp('/identify', OFFLINE);

    await pressButton('Zoom in');
    await pressButton('Turn light on');

    expect(
      screen.UNSAFE_getByType(services.camera.Preview).props
    ).toMatchObject({ zoom: 0.15, isTorchOn: true });
  });

  test('the preview unmounts while another screen is focused', async () => {
    const { services } = await renderApp('/identify', OFFLINE);

    await pressButton('Manual Selection');

    expect(screen.UNSAFE_queryByType(services.camera.Preview)).toBeNull();
  });

  test('a corrupt photo gives a message', async () => {
    const { services } = await renderApp('/identify', OFFLINE);
    services.gallery.pickPhoto.mockResolvedValue({
      uri: 'data:image/jpeg;base64,AAAA',
      exif: {},
    });

    await pressButton('Gallery');

    expect(await screen.findByText(/couldn't be opened/)).toBeOnTheScreen();
  });

  test('a tiny photo gives a message', async () => {
    const { services } = await renderApp('/identify', OFFLINE);
    services.gallery.pickPhoto.mockResolvedValue({
      uri: await createDataUri(loadNymphPhoto().resize(16)),
      exif: {},
    });

    await pressButton('Gallery');

    expect(await screen.findByText(/too small/)).toBeOnTheScreen();
  });

  test('a photo picked while Android destroyed the activity opens after the restart', async () => {
    const { services, restartApp } = await renderApp('/identify', OFFLINE);
    services.gallery.pickPhoto.mockReturnValue(new Promise(() => undefined));
    await pressButton('Gallery');

    services.gallery.getPendingPhoto.mockResolvedValueOnce({
      uri: NYMPH_ILLUSTRATION_PATH,
      exif: {},
    });
    await restartApp();

    expect(await screen.findByText('Frame the insect')).toBeOnTheScreen();
  });
});

describe('Candidates', () => {
  test('another stage of the candidate can be chosen', async () => {
    const { services } = await renderApp('/identify', OFFLINE);
    await identifyGalleryPhoto(services, NYMPH_ILLUSTRATION_PATH);

    await pressButton('Clear wings: spinner.');
    await pressButton('Read the rise');
    await chooseRise('Sipping');

    expect(
      screen.getByRole('button', { name: /^Mayfly, Spinner/ })
    ).toBeOnTheScreen();
  });

  test('a candidate stays selectable under "Not sure"', async () => {
    await openNotSure(OFFLINE);

    await pressControl(
      'radio',
      screen.getAllByRole('radio')[1].props.accessibilityLabel
    );

    expect(screen.getByRole('button', { name: 'Read the rise' })).toBeEnabled();
  });

  test('a model that fails to load leaves Manual Selection working', async () => {
    const modelRuntime = {
      loadModel: jest.fn().mockRejectedValue(new Error('Invalid model')),
    };
    const { services } = await renderApp('/identify', {
      ...OFFLINE,
      services: { modelRuntime },
    });
    await identifyGalleryPhoto(services, NYMPH_ILLUSTRATION_PATH);
    await screen.findByText("Photo ID isn't working");

    await pressButton('Manual Selection');
    await pressButton('Scud');
    await chooseRise('No visible rises');

    expect(screen.getByRole('button', { name: /^Scud #/ })).toBeOnTheScreen();
  });
});

describe('Second opinion', () => {
  test('it is not offered offline', async () => {
    await openNotSure({ login: 'subscriber', ...OFFLINE });

    expect(screen.queryByText('Get a second opinion')).toBeNull();
  });

  test("a subscriber gets the server's answer", async () => {
    await openNotSure({ login: 'subscriber' });

    await pressButton('Get a second opinion');

    expect(
      await screen.findByText(
        "The second opinion isn't sure either.",
        {},
        { timeout: 90_000 }
      )
    ).toBeOnTheScreen();
  });

  test('it is sent the frame that the angler chose', async () => {
    const { services } = await openNotSure({ login: 'subscriber' });
    await pressButton('Back');
    await pressButton('Zoom in');
    const { crop } = screen.UNSAFE_getByType(CropEditor).props;
    await pressButton('Identify this');
    await screen.findByText('Not sure');
    const encodeJpeg = jest
      .spyOn(services.imageEditor, 'encodeJpeg')
      .mockRejectedValueOnce(new Error('Encoding failed'));

    await pressButton('Get a second opinion');
    await screen.findByText(/No answer came back/);

    expect(encodeJpeg).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ crop })
    );
  });

  test('a free user gets the paywall', async () => {
    await openNotSure({ login: 'free' });

    await pressButton('Get a second opinion');

    expect(
      await screen.findByRole('button', { name: 'I have a kit code' })
    ).toBeOnTheScreen();
  });

  test('a lost connection gives a message and keeps the candidates', async () => {
    await openNotSure({ login: 'subscriber' });
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));

    await pressButton('Get a second opinion');
    await screen
      .findByText(/No answer came back/)
      .finally(() => fetchSpy.mockRestore());

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});
