import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { chooseRise } from '@/tests/helpers/identifyActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';

async function identifyFromHome() {
  await pressButton('Identify');
  await pressButton('Manual Selection');
  await pressButton('Caddisfly emerger');
  await chooseRise('Bulging');
  await act(async () => router.dismissTo('/'));
}

test('a free user with three identifications this month sees the paywall on starting a fourth', async () => {
  await renderApp('/', { login: 'free' });
  await identifyFromHome();
  await identifyFromHome();
  await identifyFromHome();

  await pressButton('Identify');

  expect(
    await screen.findByText(/You've used your 3 free identifications/)
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText('Manual Selection')).toBeNull();
});
