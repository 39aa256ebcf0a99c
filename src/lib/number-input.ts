import {
  formatDecimal,
  formatHundredths,
  isInRange,
  type NumberRange,
  removeBinaryError,
} from './decimals';
import { parseDecimalCandidates, parsePercentCandidates } from './parse-decimal';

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

const COMPLETION_SUFFIXES = ['0', '00', '000', '9', '99', '.9'];
const NUMBER_WITH_UNIT_PATTERN = /\d\s*[a-z%]/i;

function listCandidates(text: string, { unit, isFraction }: NumberInput): number[] {
  return isFraction && text.includes('%')
    ? parsePercentCandidates(text)
    : parseDecimalCandidates(text, unit);
}

function listValidValues(text: string, input: NumberInput): number[] {
  return listCandidates(text, input).filter((value) => isInRange(value, input));
}

/** Returns a sample of the valid values that more typing after `text` can give. */
export function listCompletions(text: string, input: NumberInput): number[] {
  return COMPLETION_SUFFIXES.flatMap((suffix) => listValidValues(text + suffix, input));
}

function describeRangeError(value: number, input: NumberInput): string {
  const { label, min, max, isFraction } = input;
  const maxText = isFraction ? max.toFixed(1) : formatDecimal(max);
  const message = `${label} must be from ${formatDecimal(min)} to ${maxText}.`;
  const fraction = removeBinaryError(value / 100);
  if (!isFraction || !isInRange(fraction, input)) return message;
  return `${message} For ${value}%, enter ${formatHundredths(fraction)}.`;
}

function describeError(text: string, input: NumberInput): string {
  const [value] = listCandidates(text, input);
  if (value !== undefined) return describeRangeError(value, input);
  return input.unit && NUMBER_WITH_UNIT_PATTERN.test(text)
    ? `Enter a number (${input.unit}).`
    : 'Enter a number.';
}

/** The limits resolve an ambiguous comma: a pH of "7,285" is 7.285, and "2,200" psig is 2200. */
export function parseNumberInput(text: string, input: NumberInput): ParsedNumberInput {
  if (text.trim() === '') return {};

  const [value, otherValue] = listValidValues(text, input);
  if (otherValue !== undefined) return { error: `Is that ${otherValue} or ${value}? Retype it.` };
  if (value !== undefined) return { value };

  return {
    error: describeError(text, input),
    isIncomplete: listCompletions(text, input).length > 0,
  };
}
