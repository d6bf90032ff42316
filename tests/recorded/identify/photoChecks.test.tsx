import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { findSlot } from '@/tests/helpers/flyBoxActions';
import {
  chooseRise,
  identifyGalleryPhoto,
} from '@/tests/helpers/identifyActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { createDataUri } from '@/tests/helpers/testPhotos';

/** A field photo of the test split. */
const NYMPH_PHOTO_PATH = '../shared/photos/mayfly_nymph/e468a36114d5.jpg';

async function identifyOffline(uri) {
  const { services } = await renderApp('/identify', {
    login: 'subscriber',
    isOnline: false,
  });
  await identifyGalleryPhoto(services, uri);
}

test('a real mayfly nymph photo is identified offline', async () => {
  await identifyOffline(NYMPH_PHOTO_PATH);

  expect(
    await screen.findByRole('radio', { name: /^Mayfly nymph/ })
  ).toBeChecked();
});

test('a real photo leads to a highlighted slot in the nymph box', async () => {
  await identifyOffline(NYMPH_PHOTO_PATH);

  await pressButton('Read the rise');
  await chooseRise('No visible rises');
  await pressButton('Find in box');

  expect(await findSlot(/^Row/, { checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1 · Nymphs' })).toBeChecked();
});

test('the same photo, blurred, shows "Not sure"', async () => {
  await identifyOffline(await createDataUri(sharp(NYMPH_PHOTO_PATH).blur(20)));

  expect(await screen.findByText('Not sure')).toBeOnTheScreen();
});
