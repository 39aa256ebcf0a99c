import { keepUnitsUnbroken } from '@/lib/format';

export const COLUMN_GAP = 12;

/** An upper estimate for the `footnote` text variant, in points. */
const CHARACTER_WIDTH = 8;
const MAX_LINES_PER_CELL = 3;

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns a column's narrowest readable length and its unwrapped length, in characters. */
function measureColumn(cells: string[]) {
  const words = cells.flatMap((cell) => keepUnitsUnbroken(cell).split(' '));
  const maxLength = Math.max(1, ...cells.map((cell) => cell.length));
  const minLength = Math.max(maxLength / MAX_LINES_PER_CELL, ...words.map((word) => word.length));
  return { minLength, maxLength };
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
  const textWidth = availableWidth - COLUMN_GAP * (columns.length - 1);
  const spareLength =
    textWidth / (CHARACTER_WIDTH * fontScale) -
    sumNumbers(columns.map(({ minLength }) => minLength));
  if (spareLength < 0) return null;

  const totalLength = sumNumbers(columns.map(({ maxLength }) => maxLength));
  return columns.map(
    ({ minLength, maxLength }) => minLength + (spareLength * maxLength) / totalLength,
  );
}
