const MIN_COLUMN_WIDTH = 48;
/** The cropped half column shows that a wide box scrolls horizontally. */
const VISIBLE_COLUMN_COUNT = 5.5;

export const ROW_HEIGHT = 65;
export const ROW_LABEL_WIDTH = 26;
export const COLUMN_LABEL_HEIGHT = 28;
export const GRID_PADDING = 8;
/** Rows have a fixed height. The slot card repeats their text at the full font scale. */
export const MAX_GRID_FONT_SCALE = 1.4;

/** Fits the columns in `boxWidth`, unless a slot would be narrower than `MIN_COLUMN_WIDTH`. */
export function getColumnWidth(boxWidth: number, columnCount: number): number {
  const availableWidth = boxWidth - ROW_LABEL_WIDTH - GRID_PADDING;
  const fittedWidth = availableWidth / columnCount;
  return fittedWidth >= MIN_COLUMN_WIDTH
    ? fittedWidth
    : Math.max(MIN_COLUMN_WIDTH, availableWidth / VISIBLE_COLUMN_COUNT);
}
