import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

interface SystemLink {
  path: string;
  /** Whether the link launched the app. */
  initial: boolean;
}

/**
 * Android delivers the sign-in redirect to Expo Router too, and null keeps the
 * current screen. If the redirect launched the app, the process was terminated
 * during sign-in and its PKCE verifier is gone, so sign-in starts again.
 */
export function redirectSystemPath({
  path,
  initial,
}: SystemLink): string | null {
  if (!path.startsWith(APP_REDIRECT_URI)) return path;
  return initial ? '/welcome' : null;
}
