import { screen } from '@testing-library/react-native';

import { identifyGalleryPhoto } from '@/tests/helpers/identifyActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { createDataUri, loadBlurredPhoto } from '@/tests/helpers/testPhotos';

test('a blurred photo shows "Not sure" with a Manual Selection button', async () => {
  const { services } = await renderApp('/identify', { isOnline: false });

  await identifyGalleryPhoto(services, await createDataUri(loadBlurredPhoto()));

  expect(await screen.findByText('Not sure')).toBeOnTheScreen();
  await pressButton('Manual Selection');
  expect(await screen.findByText('What did you find?')).toBeOnTheScreen();
});
