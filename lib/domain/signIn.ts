import { z } from 'zod';

/** The link that returns from the provider's page to the app. It is not a route. */
export const APP_REDIRECT_URI = 'riseform://sign-in-redirect';

export const providerIdSchema = z.enum(['google', 'apple']);
export type ProviderId = z.infer<typeof providerIdSchema>;
