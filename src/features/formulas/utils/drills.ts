import type { ClinicalDatum } from '@/api/types';
import { formatDecimal, formatHundredths, roundDecimal } from '@/lib/decimals';
import { parseDecimalCandidates, parsePercentCandidates } from '@/lib/parse-decimal';
import { drawItem, type RandomSource } from '@/lib/random-draws';

import { DEFAULT_VALUES } from './default-values';
import type { Formula } from './formula';
import { FORMULAS } from './formula-catalog';
import { CHOICE_INPUTS, type FormulaValues, getNumberInput } from './formula-inputs';
import { appendUnit } from './solve-formula';

/** Covers the error from rounding an intermediate step. */
const RELATIVE_TOLERANCE = 0.015;
/** A smaller result loses too much precision when it is rounded to an integer. */
const MIN_RESULT_FOR_INTEGER_ROUNDING = 10;

export interface Drill {
  formula: Formula;
  values: FormulaValues;
}

export function generateDrill(random: RandomSource, formula: Formula): Drill {
  return { formula, values: { ...DEFAULT_VALUES, ...formula.drawValues(random) } };
}

export function drawNextFormula(random: RandomSource, previousFormula?: Formula): Formula {
  return drawItem(
    random,
    FORMULAS.filter((formula) => formula !== previousFormula),
  );
}

export function listDrillData({ formula, values }: Drill): ClinicalDatum[] {
  // The height shows its own unit.
  const choiceNames = formula.choiceNames?.filter((name) => name !== 'heightUnit') ?? [];
  const choiceData = choiceNames.map((name) => {
    const { label, options } = CHOICE_INPUTS[name];
    return { label, value: options.find(({ value }) => value === values[name])?.label ?? '' };
  });
  const numberData = formula.inputNames.map((name) => {
    const { label, unit, isFraction } = getNumberInput(name, values);
    const valueText = isFraction ? formatHundredths(values[name]) : formatDecimal(values[name]);
    return { label, value: appendUnit(valueText, unit) };
  });
  return [...choiceData, ...numberData];
}

/** Whether `answer` is `result` rounded either up or down to `decimalPlaces`. */
function isRoundedResult(answer: number, result: number, decimalPlaces: number): boolean {
  const error = roundDecimal(Math.abs(answer - result) * 10 ** decimalPlaces, 6);
  return roundDecimal(answer, decimalPlaces) === answer && error < 1;
}

function matchesResult(answer: number, result: number, decimalPlaces: number): boolean {
  return (
    Math.abs(answer - result) <= RELATIVE_TOLERANCE * result ||
    isRoundedResult(answer, result, decimalPlaces) ||
    (result >= MIN_RESULT_FOR_INTEGER_ROUNDING && isRoundedResult(answer, result, 0))
  );
}

/** Returns every number that `answerText` can mean. It may repeat the result's prefix and unit. */
export function parseAnswerCandidates(formula: Formula, answerText: string): number[] {
  const { resultPrefix = '', unit, isFraction } = formula;
  const text = answerText.trim();
  const numberText = text.startsWith(resultPrefix) ? text.slice(resultPrefix.length) : text;
  const candidates = parseDecimalCandidates(numberText, unit);
  return isFraction ? [...candidates, ...parsePercentCandidates(numberText)] : candidates;
}

/** An ambiguous `answerText`, such as "1,360", is correct if either of its candidates is. */
export function isDrillAnswerCorrect({ formula, values }: Drill, answerText: string): boolean {
  const results = [formula.calculateResult(values)];
  if (formula.calculateAlternativeResult) results.push(formula.calculateAlternativeResult(values));

  return parseAnswerCandidates(formula, answerText).some((answer) =>
    results.some((result) => matchesResult(answer, result, formula.decimalPlaces)),
  );
}
