import type { LocationResult } from './getLocationFix';

/** The record is from an earlier time, so no fix was requested. */
export const PAST_RECORD_PROMPT = { status: 'pastRecord', fix: null } as const;

/** The reason for which the pin picker opened by itself. */
export type PinPrompt = LocationResult | typeof PAST_RECORD_PROMPT;
