import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { addDaysToNow } from '@/tests/helpers/addDaysToNow';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { submitKitCode } from '@/tests/helpers/submitKitCode';
import { requestKitCode } from '@/tests/helpers/subscriptions';

let code;
beforeEach(async () => {
  code = await requestKitCode();
  await renderApp('/account', { login: 'free' });
  await pressButton('Enter a kit code');
  await submitKitCode(code);
  await pressButton('Continue');
});

test('a valid code makes the subscription active for 365 days', async () => {
  const expectedDate = format(addDaysToNow(365), 'MMMM d, yyyy');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(screen.getByText(`Until ${expectedDate}`)).toBeOnTheScreen();
});

test('reusing the code is refused', async () => {
  await pressButton('Enter a kit code');
  await submitKitCode(code);

  expect(
    await screen.findByText(/That code has already been used/)
  ).toBeOnTheScreen();
});
