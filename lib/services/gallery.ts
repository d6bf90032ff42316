export interface PickedPhoto {
  uri: string;
  /** EXIF tags by name. Null for a photo that the in-app camera has just taken. */
  exif: Record<string, unknown> | null;
}

export interface Gallery {
  /** Resolves to null when the picker is canceled. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Resolves, once, to the photo that was picked while Android had destroyed the activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
}
