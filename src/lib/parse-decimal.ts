const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed number, with a decimal point or comma. Returns null if `text` is not one. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
