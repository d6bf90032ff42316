import { millisecondsInDay } from 'date-fns/constants';

import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import {
  DEFAULT_PROFILE,
  type Account,
  type UserProfile,
} from '@/lib/domain/user';

export const LOGIN_KINDS = ['free', 'subscriber', 'expired', 'guide'] as const;
export type LoginKind = (typeof LOGIN_KINDS)[number];

export const LOGIN_NAMES: Record<LoginKind, string> = {
  free: 'Free Angler',
  subscriber: 'Kit Subscriber',
  expired: 'Expired Subscriber',
  guide: 'Test Guide',
};

export interface TestUser {
  account: Account;
  profile: UserProfile;
  customToken: string;
}

export function createLoginProfile(kind: LoginKind, now: number): UserProfile {
  const subscriber: UserProfile = {
    ...DEFAULT_PROFILE,
    kitId: RISEFORM_KIT_ID,
    subStatus: 'active',
    subSource: 'kit',
    subExpiresAt: now + 300 * millisecondsInDay,
  };
  switch (kind) {
    case 'free':
      return DEFAULT_PROFILE;
    case 'subscriber':
      return subscriber;
    case 'expired':
      return {
        ...subscriber,
        subStatus: 'expired',
        subExpiresAt: now - 30 * millisecondsInDay,
      };
    case 'guide':
      return { ...DEFAULT_PROFILE, role: 'guide' };
  }
}
