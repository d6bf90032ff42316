import { sign } from 'jsonwebtoken';

import { LOGIN_KINDS, LOGIN_NAMES, type LoginKind } from '@/dev/logins';

/** The Auth emulator links a sign-in to the seeded user who has this address. */
export function getLoginEmail(kind: LoginKind): string {
  return `${kind}@example.com`;
}

export function getFullName(email: string): string {
  const loginKind = LOGIN_KINDS.find((kind) => getLoginEmail(kind) === email);
  return loginKind ? LOGIN_NAMES[loginKind] : 'New Angler';
}

/** The token is unsigned, because the Auth emulator verifies no signature. */
export function createIdToken(email: string, claims: object): string {
  const payload = { sub: email, email, email_verified: true, ...claims };
  return sign(payload, null, { algorithm: 'none', expiresIn: '1h' });
}
