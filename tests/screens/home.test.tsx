import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/helpers/renderApp';

test('the Fly Box tile counts the flies of a linked kit', async () => {
  await renderApp('/', { login: 'subscriber' });

  expect(
    await screen.findByRole('button', { name: 'Fly Box, 200 flies' })
  ).toBeOnTheScreen();
});

test('the header shows the day and the moon phase', async () => {
  await renderApp('/', { now: new Date(2027, 3, 17, 18, 42).getTime() });

  expect(
    screen.getByText('Saturday evening · waxing gibbous')
  ).toBeOnTheScreen();
});
