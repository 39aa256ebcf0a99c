import { classifyAcidBase, type Compensation, type Disorder } from './classify-acid-base';
import type { GasCase } from './generate-case';
import { gradeOxygenation, OXYGENATION_LABELS } from './oxygenation';

export type PracticeQuestionId = 'disorder' | 'compensation' | 'oxygenation';
/** The key of the option chosen for each question. */
export type PracticeChoices = Partial<Record<PracticeQuestionId, string>>;

interface PracticeQuestion {
  id: PracticeQuestionId;
  title: string;
  optionLabels: Record<string, string>;
}

const DISORDER_LABELS: Record<Disorder, string> = {
  'respiratory acidosis': 'Respiratory acidosis',
  'respiratory alkalosis': 'Respiratory alkalosis',
  'metabolic acidosis': 'Metabolic acidosis',
  'metabolic alkalosis': 'Metabolic alkalosis',
  'combined acidosis': 'Combined acidosis',
  'combined alkalosis': 'Combined alkalosis',
  normal: 'Normal',
};

const COMPENSATION_DEGREE_LABELS: Record<Compensation, string> = {
  none: 'None',
  partial: 'Partial',
  full: 'Full',
};

export const PRACTICE_QUESTIONS: PracticeQuestion[] = [
  { id: 'disorder', title: 'Disorder', optionLabels: DISORDER_LABELS },
  { id: 'compensation', title: 'Compensation', optionLabels: COMPENSATION_DEGREE_LABELS },
  { id: 'oxygenation', title: 'Oxygenation', optionLabels: OXYGENATION_LABELS },
];

export function gradeChoices(gas: GasCase, choices: PracticeChoices) {
  const { disorder, compensation } = classifyAcidBase(gas);
  const correctKeys = { disorder, compensation, oxygenation: gradeOxygenation(gas.pao2MmHg) };

  return PRACTICE_QUESTIONS.map(({ id, title, optionLabels }) => ({
    title,
    isCorrect: choices[id] === correctKeys[id],
    chosenLabel: optionLabels[choices[id] ?? ''] ?? 'Not answered',
    correctLabel: optionLabels[correctKeys[id]],
  }));
}
