import { z } from 'zod';

import { instantSchema } from './time';

export const displayUnitsSchema = z.enum(['metric', 'imperial']);
export type DisplayUnits = z.infer<typeof displayUnitsSchema>;

/** The `users/{uid}` document. Only `displayUnits` is written by the client. */
export const userProfileSchema = z.object({
  role: z.enum(['angler', 'guide', 'admin']).default('angler'),
  displayUnits: displayUnitsSchema.nullable().default(null),
  kitId: z.string().nullable().default(null),
  subStatus: z.enum(['none', 'active', 'grace', 'expired']).default('none'),
  subSource: z.enum(['store', 'kit']).nullable().default(null),
  subExpiresAt: instantSchema.nullable().default(null),
  subWillRenew: z.boolean().default(false),
  freeIdsUsedMonth: z.int().min(0).default(0),
  freeIdsMonth: z.string().nullable().default(null),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const DEFAULT_PROFILE: UserProfile = userProfileSchema.parse({});

/** The signed-in user, as Firebase Authentication reports it. */
export const accountSchema = z.object({
  userId: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;
