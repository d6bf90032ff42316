import { act, screen, waitFor } from '@testing-library/react-native';

import { openPaywall } from '@/components/subscription/openPaywall';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import { submitKitCode } from '@/tests/helpers/submitKitCode';
import { requestKitCode, savePurchase } from '@/tests/helpers/subscriptions';
import { createSubscriptionsApi } from '@/lib/api/subscriptions';

const PAYWALL_HEADING = { name: 'See what catches fish' };

async function renderPaywallOverHome(scenario = {}) {
  const app = await renderApp('/', { login: 'free', ...scenario });
  await act(async () => openPaywall('analytics'));
  await screen.findByRole('heading', PAYWALL_HEADING);
  return app;
}

async function expectHomeScreen() {
  await waitFor(() =>
    expect(
      screen.queryAllByText(PAYWALL_HEADING.name, {
        includeHiddenElements: true,
      }).length
    ).toBe(0)
  );
  expect(screen.getByRole('heading', { name: 'Riseform' })).toBeOnTheScreen();
}

describe('the paywall', () => {
  test('shows the price that Billing reports', async () => {
    await renderApp('/paywall');

    expect(await screen.findByText('$29.99 a year')).toBeOnTheScreen();
  });

  test('opens with a general headline for an unknown feature', async () => {
    await renderApp('/paywall?feature=unknown');

    expect(
      screen.getByRole('heading', { name: 'Get all of Riseform' })
    ).toBeOnTheScreen();
  });

  test('closes without a purchase', async () => {
    await renderPaywallOverHome({ isOnline: false });

    await pressButton('Close');

    await expectHomeScreen();
  });

  test('returns to the previous screen after a purchase', async () => {
    await renderPaywallOverHome();

    await pressButton('Subscribe');

    await expectHomeScreen();
  });

  test('returns to the previous screen after a kit code', async () => {
    await renderPaywallOverHome();

    await pressButton('I have a kit code');
    await submitKitCode(await requestKitCode());
    await pressButton('Continue');

    await expectHomeScreen();
  });

  test('restores a purchase that was made on another device', async () => {
    const { services, setOnline } = await renderPaywallOverHome({
      isOnline: false,
    });
    // An automatic status request could otherwise find the purchase first.
    jest
      .spyOn(services.billing, 'getStatus')
      .mockRejectedValue(new Error('Request failure'));
    await setOnline(true);
    const api = createSubscriptionsApi(
      services.firebase.functions,
      services.clock
    );
    await api.verifyPurchase(await savePurchase({ store: 'googlePlay' }));

    await pressButton('Restore purchase');

    await expectHomeScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderApp('/paywall', { login: 'free' });

    await pressButton('Restore purchase');

    expect(
      await screen.findByText('No active subscription found')
    ).toBeOnTheScreen();
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['canceled', 'Purchase canceled'],
    ['failed', "That didn't go through"],
  ])('reports a %s purchase', async (purchaseOutcome, expectedText) => {
    await renderApp('/paywall', { login: 'free', purchaseOutcome });

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('has no Subscribe button while a purchase is pending', async () => {
    await renderApp('/paywall', { login: 'free', purchaseOutcome: 'pending' });
    await pressButton('Subscribe');

    await screen.findByRole('button', { name: 'Keep fishing' });

    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('has no Subscribe button when the store is unavailable', async () => {
    await renderApp('/paywall', {
      login: 'free',
      purchaseOutcome: 'unavailable',
    });

    await screen.findByText("Store purchases aren't available");

    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('loads the price again after a failure', async () => {
    const { services, setOnline } = await renderApp('/paywall', {
      isOnline: false,
    });
    jest
      .spyOn(services.billing, 'getOffer')
      .mockRejectedValueOnce(new Error('Store failure'));
    await setOnline(true);

    await pressButton('Try again');

    expect(await screen.findByText('$29.99 a year')).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    await renderApp('/paywall', { isOnline: false });

    expect(
      screen.getByText('Subscribing needs a connection')
    ).toBeOnTheScreen();
  });

  test('leads a signed-out user to sign-in', async () => {
    await renderApp('/paywall');

    await pressButton('Sign in to subscribe');

    expect(
      await screen.findByRole('button', { name: /Google/ })
    ).toBeOnTheScreen();
  });
});
