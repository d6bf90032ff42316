export interface Sharing {
  /** Opens the share sheet with `json` as a file named `fileName`. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
