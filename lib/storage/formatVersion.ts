import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

/** Marks new storage with the current format version, and rejects for any other version. */
export async function ensureFormatVersion(
  storage: KeyValueStorage
): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new Error(
      `Unsupported formatVersion ${storedVersion}; expected ${FORMAT_VERSION}`
    );
  }
}
