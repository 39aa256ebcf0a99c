import type { QuestionFileItem } from '../content-import/file-schemas.ts';

const MAX_KEY_LENGTH_RATIO = 1.5;
const MIN_CONSPICUOUS_LENGTH_DIFFERENCE = 15;
const MAX_PH_DEVIATION = 0.03;

const AGGREGATE_OPTION_PATTERN = /\b(all|none|both) of (the above|these)\b/i;
const NEGATED_QUESTION_PATTERN = /\b(not|except)\b[^.]*$/i;
const OPTION_LETTER_PATTERN = /\b([Oo]ption|[Aa]nswer|[Cc]hoice)s? \(?[A-F]\b/;

interface ItemError {
  field: string;
  message: string;
}

function checkKeyLength({ options }: QuestionFileItem): ItemError[] {
  const keyLength = options.find((option) => option.isCorrect)?.text.length ?? 0;
  const totalLength = options.reduce((sum, option) => sum + option.text.length, 0);
  const meanDistractorLength = (totalLength - keyLength) / (options.length - 1);
  const isConspicuous =
    keyLength > meanDistractorLength * MAX_KEY_LENGTH_RATIO &&
    keyLength - meanDistractorLength >= MIN_CONSPICUOUS_LENGTH_DIFFERENCE;
  if (!isConspicuous) return [];

  const message = `the key has ${keyLength} characters, the other options a mean of ${Math.round(meanDistractorLength)}`;
  return [{ field: 'options', message }];
}

function checkWording({ stem, options, rationale }: QuestionFileItem): ItemError[] {
  const errors: ItemError[] = [];
  const optionText = options.map(({ text, explanation }) => `${text}\n${explanation}`).join('\n');

  if (NEGATED_QUESTION_PATTERN.test(stem.split('\n\n').at(-1) ?? '')) {
    errors.push({ field: 'stem', message: 'the question contains "not" or "except"' });
  }
  if (options.some((option) => AGGREGATE_OPTION_PATTERN.test(option.text))) {
    errors.push({ field: 'options', message: 'an option stands for all or none of the others' });
  }
  for (const [field, text] of Object.entries({ stem, options: optionText, rationale })) {
    if (OPTION_LETTER_PATTERN.test(text)) {
      errors.push({ field, message: 'refers to an option by its letter' });
    }
  }
  return errors;
}

/** Checks each group of pH, PaCO₂ and HCO₃⁻ rows whose labels are otherwise the same. */
function checkBloodGases({ clinicalData, hasAnalyzerError }: QuestionFileItem): ItemError[] {
  if (hasAnalyzerError) return [];
  const valuesByLabel = new Map(clinicalData.map(({ label, value }) => [label, parseFloat(value)]));

  return [...valuesByLabel].flatMap(([label, ph]) => {
    if (!/\bpH\b/.test(label)) return [];
    const getValue = (analyte: string) => valuesByLabel.get(label.replace('pH', analyte));
    const pco2MmHg = getValue('PaCO₂') ?? getValue('PCO₂');
    const hco3MeqPerL = getValue('HCO₃⁻');
    if (!ph || !pco2MmHg || !hco3MeqPerL) return [];

    const expectedPh = 6.1 + Math.log10(hco3MeqPerL / (0.03 * pco2MmHg));
    if (Math.abs(ph - expectedPh) <= MAX_PH_DEVIATION) return [];
    const message = `${label} is ${ph}, but Henderson–Hasselbalch gives ${expectedPh.toFixed(2)}`;
    return [{ field: 'clinicalData', message }];
  });
}

export function findItemErrors(question: QuestionFileItem): ItemError[] {
  return [...checkKeyLength(question), ...checkWording(question), ...checkBloodGases(question)];
}
