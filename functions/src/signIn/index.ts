import {
  onCall,
  onRequest,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/https';
import { z } from 'zod';

import { defineCallable, parseRequest } from '../shared/callable';
import { storeAppleAuthorization } from './appleAuthorizations';
import { fetchGoogleIdToken, googleGrantSchema } from './google';
import { getAppUrl, getProviderUrl } from './redirects';
import { getGoogleClientSecret, getSignInSettings } from './settings';

const INVALID_LINK_MESSAGE =
  "This sign-in link isn't valid. Close this page and try again in Riseform.";

function defineRedirect(
  getLocation: (request: Request) => string | null
): HttpsFunction {
  return onRequest((request, response) => {
    const location = getLocation(request);
    response.set('Cache-Control', 'no-store');
    if (location) response.redirect(303, location);
    else response.status(400).type('text').send(INVALID_LINK_MESSAGE);
  });
}

/** The app's authorization endpoint. Neither provider redirects to a custom scheme on both platforms. */
export const startSignIn = defineRedirect(({ query }) =>
  getProviderUrl(getSignInSettings(), query)
);

/** The providers' redirect target: Google sends a GET, and Apple a POST. */
export const finishSignIn = defineRedirect(({ method, body, query }) =>
  getAppUrl(getSignInSettings(), method === 'POST' ? body : query)
);

/** The caller is not signed in yet. `codeVerifier` proves that it started the sign-in. */
export const exchangeGoogleCode = onCall(
  { secrets: ['GOOGLE_CLIENT_SECRET'] },
  async ({ data }) => {
    const grant = parseRequest(googleGrantSchema, data);
    const idToken = await fetchGoogleIdToken(
      getSignInSettings(),
      getGoogleClientSecret(),
      grant
    );
    return { idToken };
  }
);

export const exchangeAppleCode = defineCallable(
  z.object({ code: z.string().max(2048) }),
  async ({ code }, { userId }) => {
    await storeAppleAuthorization(userId, code);
    return null;
  },
  { secrets: ['APPLE_SIGN_IN_PRIVATE_KEY'] }
);
