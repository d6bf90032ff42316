import { z } from 'zod';

export type SignInFailure = 'canceled' | 'refused' | 'unreachable';

/** The provider's page returned no credential. `code` is an OAuth error code, or `page_closed`. */
export class AuthorizationError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`Authorization failed with code ${code}`);
    this.code = code;
  }
}

const cancellationSchema = z.object({
  code: z.enum(['page_closed', 'user_cancelled_authorize']),
});

const refusalSchema = z.object({
  code: z.enum([
    'access_denied',
    'state_mismatch',
    'permission-denied',
    'functions/permission-denied',
    'auth/account-exists-with-different-credential',
    'auth/invalid-credential',
    'auth/missing-or-invalid-nonce',
    'auth/operation-not-allowed',
    'auth/user-disabled',
  ]),
});

export function classifySignInFailure(error: unknown): SignInFailure {
  if (cancellationSchema.safeParse(error).success) return 'canceled';
  return refusalSchema.safeParse(error).success ? 'refused' : 'unreachable';
}
