import { sumBy } from '@/lib/arrays';
import { insertNoBreakSpaces } from '@/lib/format';

export const COLUMN_GAP = 10;

const MAX_LINES_PER_CELL = 3;

/** Upper estimates for semibold `footnote` text, in points. The first matching pattern applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[fijlrtI.,:;()/\s]/, width: 5 },
  { pattern: /[mwMW%]/, width: 14 },
  { pattern: /[A-Z]/, width: 11 },
];
const DEFAULT_CHARACTER_WIDTH = 9;

function estimateCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
  return match?.width ?? DEFAULT_CHARACTER_WIDTH;
}

function estimateTextWidth(text: string): number {
  return sumBy([...text], estimateCharacterWidth);
}

/** Returns a column's narrowest readable width, which splits no word, and its unwrapped width. */
function measureColumn(cells: string[]) {
  const words = cells.flatMap((cell) => insertNoBreakSpaces(cell).split(' '));
  const maxWidth = Math.max(1, ...cells.map(estimateTextWidth));
  const minWidth = Math.max(maxWidth / MAX_LINES_PER_CELL, ...words.map(estimateTextWidth));
  return { minWidth, maxWidth };
}

/**
 * Returns the relative width of each column of `rows`, or null if `availableWidth` is too narrow
 * to set the columns side by side.
 */
export function calculateColumnWeights(
  rows: string[][],
  availableWidth: number,
  fontScale: number,
): number[] | null {
  const [headerRow = []] = rows;
  const columns = headerRow.map((_, index) => measureColumn(rows.map((row) => row[index] ?? '')));
  const textWidth = (availableWidth - COLUMN_GAP * (columns.length - 1)) / fontScale;
  const spareWidth = textWidth - sumBy(columns, ({ minWidth }) => minWidth);
  if (spareWidth < 0) return null;

  const totalMaxWidth = sumBy(columns, ({ maxWidth }) => maxWidth);
  return columns.map(
    ({ minWidth, maxWidth }) => minWidth + (spareWidth * maxWidth) / totalMaxWidth,
  );
}
