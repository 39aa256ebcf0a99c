import { roundSignificant } from '@/lib/decimals';

const MAX_OPERAND_LENGTH = 10;
const SIGNIFICANT_DIGIT_COUNT = 10;
const SUM_DIGIT_COUNT = 14;
/** The largest argument that `toFixed` accepts. */
const MAX_DECIMAL_PLACES = 100;
const OPERATORS = ['+', '−', '×', '÷'] as const;

type Operator = (typeof OPERATORS)[number];
type OperandKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.';
export type CalculatorKey = OperandKey | Operator | '=' | 'clear' | 'delete';

export interface CalculatorState {
  /** Each finished operand, with the operator after it. */
  terms: { operand: string; operator: Operator }[];
  /** The operand being typed. */
  entry: string;
  /** Set from "=" until the next key. */
  result: number | null;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = { terms: [], entry: '', result: null };

export function isOperator(key: CalculatorKey): key is Operator {
  return OPERATORS.some((operator) => operator === key);
}

/** Rounds to the precision of the larger term, because cancellation exposes its binary error. */
function addTerms(first: number, second: number): number {
  const magnitude = Math.ceil(Math.log10(Math.max(Math.abs(first), Math.abs(second))));
  const decimalPlaces = Math.min(Math.max(SUM_DIGIT_COUNT - magnitude, 0), MAX_DECIMAL_PLACES);
  return Number((first + second).toFixed(decimalPlaces));
}

/** Multiplies and divides before it adds and subtracts. */
function evaluateExpression({ terms, entry }: CalculatorState): number {
  const [firstOperand = 0, ...operands] = [...terms.map(({ operand }) => operand), entry].map(
    Number,
  );
  let sum = 0;
  let product = firstOperand;
  for (const [index, operand] of operands.entries()) {
    const operator = terms[index]?.operator;
    if (operator === '×') product *= operand;
    else if (operator === '÷') product /= operand;
    else {
      sum = addTerms(sum, product);
      product = operator === '−' ? -operand : operand;
    }
  }
  return addTerms(sum, product);
}

function appendToEntry(entry: string, key: OperandKey): string {
  if (entry.length >= MAX_OPERAND_LENGTH) return entry;
  if (key === '.') return entry.includes('.') ? entry : `${entry || '0'}.`;
  return entry === '0' ? key : entry + key;
}

function removeTrailingOperator(state: CalculatorState): CalculatorState {
  if (state.entry !== '') return state;
  return { ...state, terms: state.terms.slice(0, -1), entry: state.terms.at(-1)?.operand ?? '0' };
}

function applyKeyAfterResult(result: number, key: CalculatorKey): CalculatorState {
  const entry = isOperator(key) && Number.isFinite(result) ? String(result) : '';
  return applyKey({ ...INITIAL_CALCULATOR_STATE, entry }, key);
}

export function applyKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  if (key === 'clear') return INITIAL_CALCULATOR_STATE;
  if (key === '=') {
    const expression = removeTrailingOperator(state);
    return { ...expression, result: evaluateExpression(expression) };
  }
  if (key === 'delete') {
    if (state.entry === '') return removeTrailingOperator(state);
    // Deleting from an earlier result can leave a sign or an exponent without digits.
    const entry = formatOperand(state.entry)
      .slice(0, -1)
      .replace(/[e+-]+$/, '');
    return { ...state, entry, result: null };
  }
  if (state.result !== null) return applyKeyAfterResult(state.result, key);
  if (!isOperator(key)) return { ...state, entry: appendToEntry(state.entry, key) };

  const { terms, entry } = removeTrailingOperator(state);
  return { ...state, terms: [...terms, { operand: entry, operator: key }], entry: '' };
}

function formatNumber(value: number): string {
  return String(roundSignificant(value, SIGNIFICANT_DIGIT_COUNT));
}

/** An operand longer than can be typed is an earlier result, which is kept at full precision. */
function formatOperand(operand: string): string {
  return operand.length > MAX_OPERAND_LENGTH ? formatNumber(Number(operand)) : operand;
}

export function formatDisplay({ terms, entry, result }: CalculatorState) {
  const termTexts = terms.map(({ operand, operator }) => `${formatOperand(operand)} ${operator}`);
  if (result === null)
    return { expression: termTexts.join(' '), value: formatOperand(entry) || '0' };

  return {
    expression: [...termTexts, formatOperand(entry), '='].join(' '),
    value: Number.isFinite(result) ? formatNumber(result) : 'Can’t divide by 0',
  };
}
