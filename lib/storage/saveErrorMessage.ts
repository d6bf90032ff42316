import { StorageWriteError } from './commitChanges';

/** Returns the screen text for a rejected record action. */
export function getSaveErrorMessage(error: unknown): string {
  return error instanceof StorageWriteError
    ? 'Your phone is out of storage. Free up some space, then try again.'
    : 'That could not be saved. Try again.';
}
