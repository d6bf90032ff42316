import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';
import { submitKitCode } from '@/tests/helpers/submitKitCode';
import { requestKitCode } from '@/tests/helpers/subscriptions';

describe('the kit code screen', () => {
  test.each([
    ['an incomplete', 'ACDE-FHJK', /This has 8/],
    ['an unknown', 'XXXX-XXXX-XXXX-XXXX', /We don't recognize that code/],
  ])('names the problem with %s code', async (_, code, expectedMessage) => {
    await renderApp('/kit-code', { login: 'free' });

    await submitKitCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    await renderApp('/kit-code', { login: 'free', isOnline: false });

    expect(
      screen.getByText('Linking a kit needs a connection')
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Link my kit' })).toBeDisabled();
  });

  test('keeps a typed code across a restart', async () => {
    const { restartApp } = await renderApp('/kit-code', {
      login: 'free',
      isOnline: false,
    });
    await enterText('Code on the card', 'acde fhjk');

    await restartApp('/kit-code');

    expect(await screen.findByDisplayValue('acde fhjk')).toBeOnTheScreen();
  });

  test('succeeds on a retry after the response was lost', async () => {
    await renderApp('/kit-code', { login: 'free' });
    const code = await requestKitCode();
    const sendRequest = globalThis.fetch;
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (url, request) => {
        const response = await sendRequest(url, request);
        if (String(url).endsWith('/redeemKit'))
          throw new TypeError('Network request failed');
        return response;
      });
    await submitKitCode(code);
    await screen.findByText(/We couldn't check your code/);
    fetchSpy.mockRestore();

    await pressButton('Link my kit');

    expect(await screen.findByText('Your kit is linked')).toBeOnTheScreen();
  });

  test('leads a signed-out user to sign-in', async () => {
    await renderApp('/kit-code');

    await pressButton('Sign in to link your kit');

    expect(
      await screen.findByRole('button', { name: /Google/ })
    ).toBeOnTheScreen();
  });
});
