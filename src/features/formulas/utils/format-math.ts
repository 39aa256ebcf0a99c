import { formatDecimal, roundSignificant } from '@/lib/decimals';

/** Decimal places, or significant digits for a value below 1. */
const OPERAND_PRECISION = 3;

function formatOperand(value: number): string {
  return Math.abs(value) < 1
    ? formatDecimal(roundSignificant(value, OPERAND_PRECISION))
    : formatDecimal(value, OPERAND_PRECISION);
}

/** A template tag that rounds and formats each interpolated number. */
export function formatMath(parts: TemplateStringsArray, ...numbers: number[]): string {
  return String.raw({ raw: parts }, ...numbers.map(formatOperand));
}
