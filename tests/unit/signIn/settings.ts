import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

export const PREVIEW_REDIRECT_URI = 'http://localhost:8081/signInRedirect.html';

export const SETTINGS = {
  SIGN_IN_CALLBACK_URL: 'https://functions.test/finishSignIn',
  SIGN_IN_REDIRECT_URIS: [APP_REDIRECT_URI, PREVIEW_REDIRECT_URI],
  GOOGLE_CLIENT_ID: 'google-client',
  GOOGLE_AUTHORIZATION_URL: 'https://google.test/auth',
  GOOGLE_TOKEN_URL: 'https://google.test/token',
  APPLE_SERVICES_ID: 'apple-service',
  APPLE_TEAM_ID: 'apple-team',
  APPLE_SIGN_IN_KEY_ID: 'apple-key',
  APPLE_SIGN_IN_BASE_URL: 'https://apple.test/auth',
};
