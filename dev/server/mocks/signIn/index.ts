import { Router, urlencoded } from 'express';

import { getFunctionsUrl, getMockServerUrl, LOOPBACK_HOST } from '@/dev/config';
import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

import type { MockService } from '../mockService';
import { appleRouter } from './apple';
import { CLIENT_SECRETS, CLIENT_SETTINGS } from './client';
import { googleRouter } from './google';

/** Metro, and the static server of the browser tests. */
const PREVIEW_PORTS = [8081, 8082];

const PREVIEW_REDIRECT_URIS = ['localhost', LOOPBACK_HOST].flatMap((host) =>
  PREVIEW_PORTS.map((port) => `http://${host}:${port}/signInRedirect.html`)
);

/** The hosted pages and token endpoints of Google and Apple. */
export const signInMock: MockService = {
  path: '/sign-in',
  router: Router()
    .use(urlencoded())
    .use('/google', googleRouter)
    .use('/apple', appleRouter),
  getEnvironment: (host) => ({
    ...CLIENT_SETTINGS,
    SIGN_IN_CALLBACK_URL: `${getFunctionsUrl(host)}/finishSignIn`,
    SIGN_IN_REDIRECT_URIS: [APP_REDIRECT_URI, ...PREVIEW_REDIRECT_URIS].join(
      ','
    ),
    GOOGLE_AUTHORIZATION_URL: `${getMockServerUrl(host)}/sign-in/google/authorize`,
    GOOGLE_TOKEN_URL: `${getMockServerUrl(host)}/sign-in/google/token`,
    APPLE_SIGN_IN_BASE_URL: `${getMockServerUrl(host)}/sign-in/apple`,
  }),
  secrets: CLIENT_SECRETS,
};
