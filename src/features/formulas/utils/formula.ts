import type { RandomSource } from '@/lib/random-draws';

import {
  type ChoiceName,
  type FormulaValues,
  NUMBER_INPUTS,
  type NumberInputName,
} from './formula-inputs';

export type WorkingStep = [label: string, expression: string];

/** A rule across several inputs. `message` appears beside the field `inputName`. */
interface Constraint<Values> {
  inputName: NumberInputName;
  message: string;
  isMet: (values: Values) => boolean;
}

interface FormulaDefinition<Values, DrawnValues> {
  id: string;
  title: string;
  /** Abbreviations and synonyms that a search also matches. */
  keywords: string;
  equation: string;
  unit?: string;
  /** Precedes the result, as "1:" does in a ratio. */
  resultPrefix?: string;
  decimalPlaces: number;
  /** Whether the result runs up to 1.0, so that a drill also accepts it as a percentage. */
  isFraction?: boolean;
  normalRange?: string;
  /** The convention, or how to use the result. */
  note: string;
  /** Replaces the default values that would be unrealistic in this formula's example. */
  exampleValues?: Partial<DrawnValues>;
  constraints?: Constraint<Values>[];
  calculateResult: (values: Values) => number;
  /** The last step omits its value, which is the result. */
  listSteps: (values: Values) => WorkingStep[];
  describeResult?: (result: number) => string | undefined;
  /** Draws the values of a plausible drill. */
  drawValues: (random: RandomSource) => DrawnValues;
  /** The result under another common convention, which a drill also accepts. */
  calculateAlternativeResult?: (values: Values) => number;
}

export interface Formula extends FormulaDefinition<FormulaValues, Partial<FormulaValues>> {
  inputNames: NumberInputName[];
  choiceNames?: ChoiceName[];
}

/** Checks at compile time that a formula reads only its listed inputs, and draws them all. */
export function defineFormula<Name extends NumberInputName, Choice extends ChoiceName = never>(
  definition: { inputNames: Name[]; choiceNames?: Choice[] } & FormulaDefinition<
    Pick<FormulaValues, NoInfer<Name | Choice>>,
    Pick<FormulaValues, NoInfer<Name | Choice>> & Partial<FormulaValues>
  >,
): Formula {
  return definition;
}

export function createGreaterThanConstraint<Name extends NumberInputName>(
  inputName: Name,
  otherInputName: Name,
): Constraint<Record<Name, number>> {
  // Lowercases a word such as "Total", and not an abbreviation such as "CaO₂".
  const otherLabel = NUMBER_INPUTS[otherInputName].label.replace(/^[A-Z](?=[a-z]{2})/, (letter) =>
    letter.toLowerCase(),
  );
  return {
    inputName,
    message: `${NUMBER_INPUTS[inputName].label} must be above ${otherLabel}.`,
    isMet: (values) => values[inputName] > values[otherInputName],
  };
}
