import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';
import { requestKitCode } from '@/tests/helpers/subscriptions';

async function submitKitCode(code) {
  await pressButton('Enter a kit code');
  await enterText('Code on the card', code);
  await pressButton('Link my kit');
}

let code;
beforeEach(async () => {
  code = await requestKitCode();
  await renderApp('/account', { login: 'free' });
  await submitKitCode(code);
  await pressButton('Continue');
});

test('a valid code makes the subscription active for 365 days', async () => {
  const expectedDate = format(
    Date.now() + 365 * millisecondsInDay,
    'MMMM d, yyyy'
  );

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(screen.getByText(`Until ${expectedDate}`)).toBeOnTheScreen();
});

test('reusing the code is refused', async () => {
  await submitKitCode(code);

  expect(
    await screen.findByText(/That code has already been used/)
  ).toBeOnTheScreen();
});
