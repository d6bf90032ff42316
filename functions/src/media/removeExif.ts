const MARKER_PREFIX = 0xff;
const MARKER_BYTE_COUNT = 2;
/** APP1 segments hold EXIF and XMP, either of which can contain a position. */
const APP1_MARKER = 0xe1;
const START_OF_SCAN_MARKER = 0xda;

/**
 * Removes the metadata without re-encoding. A photo with EXIF is not refused,
 * because a phone's own JPEG encoder can add an EXIF segment.
 */
export function removeExif(jpeg: Buffer): Buffer {
  const keptSegments = [jpeg.subarray(0, MARKER_BYTE_COUNT)];
  let offset = MARKER_BYTE_COUNT;
  while (
    jpeg[offset] === MARKER_PREFIX &&
    jpeg[offset + 1] !== START_OF_SCAN_MARKER
  ) {
    const lengthOffset = offset + MARKER_BYTE_COUNT;
    const endOffset = lengthOffset + jpeg.readUInt16BE(lengthOffset);
    if (jpeg[offset + 1] !== APP1_MARKER) {
      keptSegments.push(jpeg.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return Buffer.concat([...keptSegments, jpeg.subarray(offset)]);
}
