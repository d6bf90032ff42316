import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { requestTestUser } from '@/dev/scenario';
import { APP_REDIRECT_URI } from '@/lib/domain/signIn';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { answerSignInPage, submitSignInPage } from '@/tests/helpers/signInPage';
import { createCatchInputs } from '@/tests/helpers/sync/sampleRecords';

const FIRST_LAUNCH = { isFirstLaunch: true };

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

describe.each(['Google', 'Apple'])('sign-in with %s', (providerName) => {
  const buttonName = `Continue with ${providerName}`;

  it("creates an account with the provider's name and email", async () => {
    const { services } = await renderApp('/', FIRST_LAUNCH);
    answerSignInPage(services, { email });

    await pressButton(buttonName);
    await pressButton('Account');

    expect(
      await screen.findByRole('heading', { name: 'New Angler' })
    ).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  it('reports a refusal', async () => {
    const { services } = await renderApp('/', FIRST_LAUNCH);
    answerSignInPage(services, { error: 'access_denied' });

    await pressButton(buttonName);

    expect(await screen.findByText('Sign-in was refused')).toBeOnTheScreen();
  });

  it('refuses a redirect with another state', async () => {
    const { services } = await renderApp('/', FIRST_LAUNCH);
    services.signInProvider.openHostedPage.mockImplementation((url) =>
      submitSignInPage(url.replace(/state=\w+/, 'state=other'), { email })
    );

    await pressButton(buttonName);

    expect(await screen.findByText('Sign-in was refused')).toBeOnTheScreen();
    expect(services.firebase.auth.currentUser).toBeNull();
  });
});

test("Apple's name is stored for later sign-ins", async () => {
  const { services } = await renderApp('/', FIRST_LAUNCH);
  answerSignInPage(services, { email });

  await pressButton('Continue with Apple');

  await waitFor(() =>
    expect(services.firebase.auth.currentUser?.displayName).toBe('New Angler')
  );
});

test('sign-in returns to the screen that asked for it, with the profile loaded', async () => {
  const { account } = await requestTestUser('guide');
  const { services } = await renderApp('/account');
  answerSignInPage(services, { email: account.email });

  await pressButton('Sign in');
  await pressButton('Continue with Google');

  expect(await screen.findByText('Verified guide')).toBeOnTheScreen();
});

test('records made before sign-in sync to the account', async () => {
  const { services } = await renderApp('/welcome', {
    records: createCatchInputs(2),
  });
  answerSignInPage(services, { email });

  await pressButton('Continue with Google');

  expect(
    await screen.findByRole('button', { name: 'Up to date' })
  ).toBeOnTheScreen();
  expect(screen.getByText('2 catches')).toBeOnTheScreen();
});

test('after a refusal, the sync badge keeps counting', async () => {
  const { services } = await renderApp('/welcome', {
    records: createCatchInputs(2),
  });
  answerSignInPage(services, { error: 'access_denied' });
  await pressButton('Continue with Google');
  await screen.findByText('Sign-in was refused');

  await pressButton('Skip for now');

  expect(
    await screen.findByRole('button', { name: '2 to sync' })
  ).toBeOnTheScreen();
});

test('closing the page cancels the sign-in', async () => {
  const { services } = await renderApp('/', FIRST_LAUNCH);
  services.signInProvider.openHostedPage.mockResolvedValue(null);

  await pressButton('Continue with Google');

  expect(await screen.findByText('Sign-in canceled')).toBeOnTheScreen();
});

test.each([
  ['user_cancelled_authorize', 'Sign-in canceled'],
  ['temporarily_unavailable', "Can't reach Riseform"],
])('the provider error %s shows "%s"', async (error, expectedTitle) => {
  const { services } = await renderApp('/', FIRST_LAUNCH);
  answerSignInPage(services, { error });

  await pressButton('Continue with Apple');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('sign-in is disabled while offline', async () => {
  await renderApp('/', { ...FIRST_LAUNCH, isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Continue with Google' })
  ).toBeDisabled();
});

test('after "Skip for now", the next launch opens Home', async () => {
  const { restartApp } = await renderApp('/', {
    ...FIRST_LAUNCH,
    isOnline: false,
  });
  await pressButton('Skip for now');

  await restartApp();

  expect(
    await screen.findByRole('button', { name: 'Account' })
  ).toBeOnTheScreen();
});

test('the redirect link leaves a running app on its screen', async () => {
  await renderApp('/account', { isOnline: false });
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  await act(() => handleLink({ url: `${APP_REDIRECT_URI}?code=abc` }));

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});

test('another link opens its route', async () => {
  await renderApp('/account', { isOnline: false });
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  await act(() => handleLink({ url: 'riseform://sync' }));

  expect(screen.getByRole('heading', { name: 'Sync' })).toBeOnTheScreen();
});
