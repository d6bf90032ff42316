import { redirectSystemPath } from '@/app/+native-intent';
import { getAppUrl, getProviderUrl } from '@/functions/src/signIn/redirects';
import { APP_REDIRECT_URI } from '@/lib/domain/signIn';
import { createSignInQuery } from '@/tests/helpers/authorizeAtProvider';

import { PREVIEW_REDIRECT_URI, SETTINGS } from './settings';

describe('getProviderUrl', () => {
  it.each(['google', 'apple'])(
    'sends %s the HTTPS callback in place of the app link',
    (provider) => {
      const url = new URL(
        getProviderUrl(SETTINGS, createSignInQuery(provider))
      );

      expect(url.searchParams.get('redirect_uri')).toBe(
        SETTINGS.SIGN_IN_CALLBACK_URL
      );
    }
  );

  it("encodes the space in Apple's scope as %20", () => {
    expect(getProviderUrl(SETTINGS, createSignInQuery('apple'))).toContain(
      'scope=name%20email'
    );
  });

  it.each([
    [
      'an unlisted redirect_uri',
      { redirect_uri: 'otherapp://sign-in-redirect' },
    ],
    ['an unknown provider', { provider: 'other' }],
    ['a missing state', { state: undefined }],
    ['a Google request without code_challenge', { code_challenge: undefined }],
    [
      'an Apple request with an unhashed nonce',
      { provider: 'apple', nonce: 'rawNonce' },
    ],
  ])('rejects %s', (_, changes) => {
    expect(
      getProviderUrl(SETTINGS, { ...createSignInQuery('google'), ...changes })
    ).toBeNull();
  });
});

describe('getAppUrl', () => {
  it("returns to the redirect_uri that started the sign-in, with the app's state", () => {
    const query = {
      ...createSignInQuery('google'),
      redirect_uri: PREVIEW_REDIRECT_URI,
    };
    const state = new URL(getProviderUrl(SETTINGS, query)).searchParams.get(
      'state'
    );

    expect(getAppUrl(SETTINGS, { state, code: 'abc' })).toBe(
      `${PREVIEW_REDIRECT_URI}?state=appState&code=abc`
    );
  });

  it('forwards no unknown field', () => {
    const fields = { state: '0.appState', redirect_uri: 'otherapp://' };

    expect(getAppUrl(SETTINGS, fields)).toBe(
      `${APP_REDIRECT_URI}?state=appState`
    );
  });

  it.each(['2.appState', '-1.appState', 'appState', undefined])(
    'rejects the state %s',
    (state) => {
      expect(getAppUrl(SETTINGS, { state, code: 'abc' })).toBeNull();
    }
  );
});

test('a redirect that launches the app opens the welcome screen', () => {
  const path = `${APP_REDIRECT_URI}?code=abc`;

  expect(redirectSystemPath({ path, initial: true })).toBe('/welcome');
});
