import type { SignInProvider } from '@/lib/services/signInProvider';

const CLOSE_POLL_INTERVAL_MS = 250;

function waitForRedirect(popup: Window): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (popup.closed) closePopup(null);
    }, CLOSE_POLL_INTERVAL_MS);

    function handleMessage({ source, origin, data }: MessageEvent): void {
      if (source === popup && origin === location.origin) closePopup(data);
    }

    function closePopup(redirectUrl: string | null): void {
      clearInterval(timer);
      removeEventListener('message', handleMessage);
      popup.close();
      resolve(redirectUrl);
    }

    addEventListener('message', handleMessage);
  });
}

/** Opens a popup. The static page at `redirectUri` posts its own URL back. */
export const browserSignInProvider: SignInProvider = {
  redirectUri: `${location.origin}/signInRedirect.html`,

  async openHostedPage(url) {
    const popup = open(url, 'signIn', 'popup,width=420,height=780');
    return popup && waitForRedirect(popup);
  },
};
