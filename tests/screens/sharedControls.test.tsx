import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setTimeout as sleep } from 'node:timers/promises';
import { AccessibilityInfo, Modal } from 'react-native';

import { MODAL_DISMISSAL_MS } from '@/components/ui/Overlay';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';

const OFFLINE = { isOnline: false };

/** Opens the gallery, and returns a function that cancels it. */
async function openGallery({ gallery }) {
  let resolvePick;
  gallery.pickPhoto.mockReturnValue(
    new Promise((resolve) => (resolvePick = resolve))
  );
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Gallery', disabled: true });
  return () => resolvePick(null);
}

test('a double tap pushes one screen', async () => {
  await renderApp('/', OFFLINE);
  const button = screen.getByRole('button', { name: 'Account' });

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await pressButton('Back');

  expect(router.canGoBack()).toBe(false);
});

test("a field's error is announced", async () => {
  await renderApp('/waters/new', OFFLINE);

  await pressButton('Save water');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Name: /)
    )
  );
});

describe('a sheet', () => {
  beforeEach(async () => {
    await renderApp('/waters/new', OFFLINE);
    await pressButton('Location: Set a pin');
  });

  test("closes on VoiceOver's escape gesture", async () => {
    await act(async () =>
      fireEvent(screen.getByText('Set the pin'), 'accessibilityEscape')
    );

    expect(screen.queryAllByText('Set the pin').length).toBe(0);
  });

  test('hides when a link opens another screen', async () => {
    await act(async () => router.push('/kit-code'));

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });
});

describe('the gallery', () => {
  test('opens once on a double tap', async () => {
    const { services } = await renderApp('/identify', OFFLINE);
    await openGallery(services);

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Gallery' }))
    );

    expect(services.gallery.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('defers the pin picker until it closes', async () => {
    const location = createManualLocation();
    let resolvePermission;
    location.requestPermission = () =>
      new Promise((resolve) => (resolvePermission = resolve));
    const { services } = await renderApp('/catches/new', {
      ...OFFLINE,
      services: { location },
    });
    const cancelGallery = await openGallery(services);

    resolvePermission(false);
    await sleep(2 * MODAL_DISMISSAL_MS);
    expect(screen.queryAllByText('Set the pin').length).toBe(0);

    cancelGallery();
    expect(await screen.findByText('Set the pin')).toBeOnTheScreen();
  });

  test("closes a form's camera after a photo is picked", async () => {
    await renderApp('/catches/new', { ...OFFLINE, camera: 'denied' });
    await pressButton('Camera');

    await pressButton('Choose from gallery');

    await waitFor(() =>
      expect(screen.queryAllByText('Take a photo').length).toBe(0)
    );
  });
});
