import { formatHundredths } from '@/lib/decimals';
import {
  listCompletions,
  type NumberInput,
  type ParsedNumberInput,
  parseNumberInput,
} from '@/lib/number-input';

import { DEFAULT_VALUES } from './default-values';
import type { Formula } from './formula';
import {
  type FormulaChoices,
  type FormulaValues,
  getNumberInput,
  NUMBER_INPUTS,
  type NumberInputName,
} from './formula-inputs';

export interface FormulaForm {
  texts: Partial<Record<NumberInputName, string>>;
  choices: FormulaChoices;
}

export interface FormulaField extends ParsedNumberInput {
  name: NumberInputName;
  input: NumberInput;
}

/** `values` is null while a field is empty or refused, or a constraint is not met. */
export function parseFormulaForm(
  formula: Formula,
  { texts, choices }: FormulaForm,
): { fields: FormulaField[]; values: FormulaValues | null } {
  const fields = formula.inputNames.map((name) => {
    const input = getNumberInput(name, choices);
    return { name, input, ...parseNumberInput(texts[name] ?? '', input) };
  });

  const values = { ...DEFAULT_VALUES, ...choices };
  for (const { name, value } of fields) {
    if (value === undefined) return { fields, values: null };
    values[name] = value;
  }

  const constraint = formula.constraints?.find(({ isMet }) => !isMet(values));
  if (!constraint) return { fields, values };

  const { inputName, message, isMet } = constraint;
  const completions = listCompletions(texts[inputName] ?? '', getNumberInput(inputName, choices));
  const isIncomplete = completions.some((value) => isMet({ ...values, [inputName]: value }));
  return {
    fields: fields.map((field) =>
      field.name === inputName ? { ...field, error: message, isIncomplete } : field,
    ),
    values: null,
  };
}

/** Fills a form with `values`, which default to the formula's example. */
export function buildFormulaForm(
  formula: Formula,
  values: FormulaValues = { ...DEFAULT_VALUES, ...formula.exampleValues },
): FormulaForm {
  const { sex, heightUnit, cylinderSize } = values;
  const entries = formula.inputNames.map((name) => [
    name,
    NUMBER_INPUTS[name].isFraction ? formatHundredths(values[name]) : String(values[name]),
  ]);
  return { texts: Object.fromEntries(entries), choices: { sex, heightUnit, cylinderSize } };
}
