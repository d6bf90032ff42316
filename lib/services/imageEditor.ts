/** An upright JPEG in temporary storage, with its size in pixels. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** A rectangle in integer pixels that lies inside its image. */
export interface CropRect {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface JpegOptions {
  crop: CropRect;
  width: number;
  height: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageEditor {
  /**
   * Decodes `uri` (JPEG, PNG or HEIC), applies its orientation, and re-encodes
   * it without EXIF and with no side longer than `maxSide` pixels.
   */
  normalizeImage(uri: string, maxSide: number): Promise<ImageFile>;
  /** Crops `image`, scales the crop to `width` by `height`, and encodes it. */
  encodeJpeg(image: ImageFile, options: JpegOptions): Promise<Uint8Array>;
}
