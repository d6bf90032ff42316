import { openAuthSessionAsync } from 'expo-web-browser';

import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

import type { SignInProvider } from '../signInProvider';

export const deviceSignInProvider: SignInProvider = {
  redirectUri: APP_REDIRECT_URI,

  async openHostedPage(url) {
    // Without `showInRecents`, Android closes the page when the user switches to an authenticator app.
    const result = await openAuthSessionAsync(url, APP_REDIRECT_URI, {
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
