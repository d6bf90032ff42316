import { generateKeyPairSync } from 'node:crypto';

import { verify } from 'jsonwebtoken';

import { revokeAppleRefreshToken } from '@/functions/src/signIn/apple';
import { postForm } from '@/functions/src/signIn/postForm';

import { SETTINGS } from './settings';

function mockResponse(status) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('', { status }));
}

afterEach(() => jest.restoreAllMocks());

test("Apple's client secret is signed with the team's key", async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const fetchMock = mockResponse(200);

  await revokeAppleRefreshToken(
    SETTINGS,
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
    'token'
  );

  const [, { body }] = fetchMock.mock.lastCall;
  expect(
    verify(body.get('client_secret'), publicKey, { complete: true })
  ).toMatchObject({
    header: { alg: 'ES256', kid: 'apple-key' },
    payload: {
      iss: 'apple-team',
      sub: 'apple-service',
      aud: 'https://appleid.apple.com',
    },
  });
});

test.each([
  [400, 'permission-denied'],
  [503, 'unavailable'],
])("a provider's status %i becomes %s", async (status, code) => {
  mockResponse(status);

  await expect(postForm(SETTINGS.GOOGLE_TOKEN_URL, {})).rejects.toMatchObject({
    code,
  });
});
