const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a count with its noun: "1 question", "1,200 questions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns an unrounded percentage, or 0 if `total` is 0. */
export function calculatePercent(part: number, total: number): number {
  return total === 0 ? 0 : (100 * part) / total;
}

/** Rounds down, so that a score below a pass line is never shown as reaching it. */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}

const SPACE_BEFORE_UNIT_PATTERN =
  /(\d|mm|cm) (?=(?:mm|cm|Hg|H₂O|mL|L|mEq|mmol|mg|mcg|g|kg|psig|°C)\b)/g;

/** Uses no-break spaces, so that a line never breaks inside a value such as "64 mm Hg". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0');
}
