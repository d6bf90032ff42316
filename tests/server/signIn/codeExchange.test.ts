import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';
import { decode } from 'jsonwebtoken';

import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/config';
import { connectEmulators } from '@/dev/connectEmulators';
import { exchangeAppleCode, exchangeGoogleCode } from '@/lib/api/signIn';
import {
  authorizeAtProvider,
  CODE_VERIFIER,
} from '@/tests/helpers/authorizeAtProvider';

const { functions } = connectEmulators(LOOPBACK_HOST, inMemoryPersistence);
const email = `${randomUUID()}@example.com`;

describe('exchangeGoogleCode', () => {
  let code;
  beforeEach(async () => {
    ({ code } = await authorizeAtProvider('google', email));
  });

  it("returns the user's ID token", async () => {
    const idToken = await exchangeGoogleCode(functions, code, CODE_VERIFIER);

    expect(decode(idToken)).toMatchObject({ email });
  });

  it('refuses another codeVerifier', async () => {
    await expect(
      exchangeGoogleCode(functions, code, 'x'.repeat(64))
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  it('refuses a missing codeVerifier', async () => {
    await expect(
      exchangeGoogleCode(functions, code, undefined)
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });
});

test('exchangeAppleCode refuses a caller who is not signed in', async () => {
  const { code } = await authorizeAtProvider('apple', email);

  await expect(exchangeAppleCode(functions, code)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each(['startSignIn', 'finishSignIn'])(
  '%s returns HTTP 400 for a request without parameters',
  async (name) => {
    const response = await fetch(`${getFunctionsUrl()}/${name}`, {
      redirect: 'manual',
    });

    expect(response.status).toBe(400);
  }
);
