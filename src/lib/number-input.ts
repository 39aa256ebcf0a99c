import { formatDecimal, isInRange, type NumberRange } from './decimals';
import { parseDecimalCandidates } from './parse-decimal';

export interface NumberInput extends NumberRange {
  label: string;
  unit?: string;
  /** Whether the value runs up to 1.0, and so is often mistyped as a percentage. */
  isFraction?: boolean;
}

/** An empty field has neither a `value` nor an `error`. */
export interface ParsedNumberInput {
  value?: number;
  error?: string;
  /** Whether more typing can still correct the error, as when "5" is the start of "55". */
  isIncomplete?: boolean;
}

const COMPLETION_SUFFIXES = ['0', '00', '9', '.9'];

function listValidValues(text: string, range: NumberRange): number[] {
  return parseDecimalCandidates(text).filter((value) => isInRange(value, range));
}

function describeRangeError(value: number, input: NumberInput): string {
  const { label, min, max, isFraction } = input;
  const maxText = isFraction ? max.toFixed(1) : formatDecimal(max);
  const message = `${label} must be from ${formatDecimal(min)} to ${maxText}.`;
  if (!isFraction || !isInRange(value / 100, input)) return message;
  return `${message} For ${value}%, enter ${(value / 100).toFixed(2)}.`;
}

/** The limits resolve an ambiguous comma: a pH of "7,285" is 7.285, and "2,200" psig is 2200. */
export function parseNumberInput(text: string, input: NumberInput): ParsedNumberInput {
  if (text.trim() === '') return {};

  const [value, otherValue] = listValidValues(text, input);
  if (otherValue !== undefined) return { error: `Is that ${otherValue} or ${value}? Retype it.` };
  if (value !== undefined) return { value };

  const [invalidValue] = parseDecimalCandidates(text);
  return {
    error: invalidValue === undefined ? 'Enter a number.' : describeRangeError(invalidValue, input),
    isIncomplete: COMPLETION_SUFFIXES.some(
      (suffix) => listValidValues(text + suffix, input).length > 0,
    ),
  };
}
