/**
 * Durable files. Every path is relative, such as `photos/1.jpg`, because the
 * absolute path of the document directory changes when iOS updates the app.
 */
export interface FileStore {
  /** Creates parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when no file exists at `path`. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Resolves to a URI for native loaders, or null when no file exists at `path`. */
  getFileUri(path: string): Promise<string | null>;
  /** Does nothing when no file exists at `path`. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to the relative paths of the files in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes the cached copies of photos and exports, which have no path in this store. */
  deleteTemporaryFiles(): Promise<void>;
}
