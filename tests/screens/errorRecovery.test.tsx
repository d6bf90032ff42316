import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/helpers/createTestServices';
import {
  enterText,
  mountApp,
  pressButton,
  renderApp,
} from '@/tests/helpers/renderApp';

function BrokenPicker() {
  throw new Error('Native view is missing');
}

test('a render error offers recovery and keeps the draft', async () => {
  await renderApp('/', {
    isOnline: false,
    services: { DateTimePicker: BrokenPicker },
  });
  await pressButton('Log a catch');
  await enterText('Note', 'Behind the boulder');
  // React reports the caught error on the console.
  console.error.mockImplementation(() => undefined);

  await pressButton(/^\d+:\d\d [AP]M$/);
  await pressButton('Try again');
  console.error.mockClear();
  await pressButton('Log a catch');

  expect(
    await screen.findByDisplayValue('Behind the boulder')
  ).toBeOnTheScreen();
});

test('a storage failure at launch can be retried', async () => {
  const services = createTestServices({ isOnline: false });
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('Database is locked'));
  await mountApp(services, '/');

  await pressButton('Try again');

  expect(await screen.findByText('Skip for now')).toBeOnTheScreen();
});
