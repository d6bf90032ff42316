import { randomUUID } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { decode } from 'jsonwebtoken';

import { getFunctionsUrl } from '@/dev/config';
import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { requestAuthorization } from '@/lib/auth/requestAuthorization';
import { deviceSignInProvider } from '@/lib/services/device/deviceSignInProvider';
import { submitSignInPage } from '@/tests/helpers/signInPage';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const services = {
  firebase: { functionsUrl: getFunctionsUrl() },
  signInProvider: deviceSignInProvider,
};

test.each(['cancel', 'dismiss'])(
  'the browser result %s means that the page was closed',
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    await expect(requestAuthorization(services, 'apple')).rejects.toMatchObject(
      { code: 'page_closed' }
    );
  }
);

// Firebase makes this comparison, and its emulator does not.
test('the Apple credential has the raw nonce whose hash is in the ID token', async () => {
  const email = `${randomUUID()}@example.com`;
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: await submitSignInPage(url, { email }),
  }));

  const { credential } = await requestAuthorization(services, 'apple');

  const { idToken, nonce: rawNonce } = credential.toJSON();
  expect(decode(idToken).nonce).toBe(computeSha256(rawNonce));
});
