import { screen } from '@testing-library/react-native';

import {
  expectStoredCatch,
  submitCatchForm,
} from '@/tests/helpers/catchActions';
import { submitCoordinates } from '@/tests/helpers/hatchActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';

test.each([
  ['online', true],
  ['offline', false],
])(
  'with location denied, the pin picker opens and the catch saves %s',
  async (_, isOnline) => {
    const { services } = await renderApp('/', {
      login: 'free',
      location: 'denied',
      isOnline,
    });

    await pressButton('Log a catch');

    expect(
      await screen.findByRole('heading', { name: 'Set the pin' })
    ).toBeOnTheScreen();
    await submitCoordinates('45.25, -111.75');
    await submitCatchForm();
    await expectStoredCatch(services, {
      lat: 45.25,
      lon: -111.75,
      accuracyM: null,
    });
  }
);

test('with location denied, the catch also saves without a pin', async () => {
  const { services } = await renderApp('/catches/new', {
    location: 'denied',
    isOnline: false,
  });

  await pressButton('Set pin later');
  await submitCatchForm();

  await expectStoredCatch(services, { lat: null, lon: null });
});
