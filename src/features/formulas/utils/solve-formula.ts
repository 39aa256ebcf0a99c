import { formatDecimal, formatHundredths, roundDecimal, roundSignificant } from '@/lib/decimals';

import type { Formula, WorkingStep } from './formula';
import type { FormulaValues } from './formula-inputs';

const FLOATING_POINT_TOLERANCE = 1e-9;

export interface Solution {
  /** The rounded result, without its unit. */
  resultText: string;
  remark?: string;
  steps: WorkingStep[];
}

/** A unit that starts with a symbol takes no space: "92%", "12/min". */
export function appendUnit(valueText: string, unit = ''): string {
  return /^\w/.test(unit) ? `${valueText} ${unit}` : `${valueText}${unit}`;
}

/** A result below 1, such as a neonate's time constant, keeps two significant digits. */
function roundResult(result: number, decimalPlaces: number) {
  const isFraction = result > 0 && result < 1;
  const value = isFraction ? roundSignificant(result, 2) : roundDecimal(result, decimalPlaces);
  return {
    valueText: isFraction ? formatHundredths(value) : formatDecimal(value),
    isExact: Math.abs(value - result) < FLOATING_POINT_TOLERANCE,
  };
}

export function solveFormula(formula: Formula, values: FormulaValues): Solution {
  const result = formula.calculateResult(values);
  const { valueText, isExact } = roundResult(result, formula.decimalPlaces);
  const resultText = `${formula.resultPrefix ?? ''}${valueText}`;
  const conclusion = `${isExact ? '=' : '≈'} ${appendUnit(resultText, formula.unit)}`;
  const steps = formula.listSteps(values);

  return {
    resultText,
    remark: formula.describeResult?.(result),
    steps: steps.map(([label, expression], index) => [
      label,
      index === steps.length - 1 ? `${expression} ${conclusion}` : expression,
    ]),
  };
}
