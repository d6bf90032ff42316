/** The signed-in user's photos on the server. Each operation is idempotent. */
export interface MediaStore {
  put(key: string, jpeg: Uint8Array): Promise<void>;
  /** Resolves to null when no photo is stored under `key`. */
  get(key: string): Promise<Uint8Array | null>;
  remove(key: string): Promise<void>;
  /** Reverts `remove`. Does nothing when the server no longer retains the photo. */
  restore(key: string): Promise<void>;
}
