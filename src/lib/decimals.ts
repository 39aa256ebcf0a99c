/** Includes both end points. */
export interface NumberRange {
  min: number;
  max: number;
}

const MAX_DECIMAL_PLACES = 6;
const RELIABLE_DIGIT_COUNT = 12;
const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: MAX_DECIMAL_PLACES });

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function roundSignificant(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Returns 0.3 for `0.1 + 0.2`. */
export function removeBinaryError(value: number): number {
  return roundSignificant(value, RELIABLE_DIGIT_COUNT);
}

export function roundDecimal(value: number, decimalPlaces: number): number {
  const scale = 10 ** decimalPlaces;
  // The binary error of the product would round 1.005 down.
  return Math.round(removeBinaryError(value * scale)) / scale;
}

/** Rounds, drops trailing zeros and groups thousands: "7.5", "2,200", "−3". */
export function formatDecimal(value: number, decimalPlaces = MAX_DECIMAL_PLACES): string {
  const roundedValue = roundDecimal(value, decimalPlaces);
  return `${roundedValue < 0 ? '−' : ''}${decimalFormat.format(Math.abs(roundedValue))}`;
}

/** Keeps at least two decimal places, as a pH or an FiO₂ is written: "7.40", "7.349". */
export function formatHundredths(value: number): string {
  return roundDecimal(value, 2) === value ? value.toFixed(2) : formatDecimal(value);
}
