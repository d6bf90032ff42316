import { z } from 'zod';

import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

const settingsSchema = z.object({
  /** The public URL of `finishSignIn`, as registered with both providers. */
  SIGN_IN_CALLBACK_URL: z.url(),
  SIGN_IN_REDIRECT_URIS: z
    .string()
    .default(APP_REDIRECT_URI)
    .transform((uris) => uris.split(',')),
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_AUTHORIZATION_URL: z
    .url()
    .default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_BASE_URL: z.url().default('https://appleid.apple.com/auth'),
});

export type SignInSettings = z.infer<typeof settingsSchema>;

export function getSignInSettings(): SignInSettings {
  return settingsSchema.parse(process.env);
}

// A secret is set only for an endpoint that lists it in its `secrets` option.

export function getGoogleClientSecret(): string {
  return z
    .string('GOOGLE_CLIENT_SECRET is not set')
    .parse(process.env.GOOGLE_CLIENT_SECRET);
}

export function getApplePrivateKey(): string {
  return z
    .string('APPLE_SIGN_IN_PRIVATE_KEY is not set')
    .parse(process.env.APPLE_SIGN_IN_PRIVATE_KEY);
}
