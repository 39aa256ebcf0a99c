import type { ScenarioStep } from '@/api/types';
import { splitParagraphs, splitStem } from '@/features/questions/utils/stem';

export type ScenarioOption = ScenarioStep['options'][number];

export interface Decision {
  step: ScenarioStep;
  chosenOption: ScenarioOption;
  /** Equal to `chosenOption` unless another option has more points. */
  bestOption: ScenarioOption;
}

/** Pairs each step with its choice. A step without a valid index in `choices` is omitted. */
export function resolveDecisions(steps: ScenarioStep[], choices: number[]): Decision[] {
  return steps.flatMap((step, stepIndex) => {
    const chosenOption = step.options.find((_, index) => index === choices[stepIndex]);
    if (!chosenOption) return [];

    const bestOption = step.options.reduce(
      (best, option) => (option.points > best.points ? option : best),
      chosenOption,
    );
    return { step, chosenOption, bestOption };
  });
}

/**
 * Returns the case's paragraphs, with one group for each step reached: the opening text or the
 * previous choice's consequence, followed by that step's findings.
 */
export function buildCaseHistory(
  caseText: string,
  steps: ScenarioStep[],
  decisions: Decision[],
): string[][] {
  const openingTexts = [caseText, ...decisions.map(({ chosenOption }) => chosenOption.caseUpdate)];
  return openingTexts.map((openingText = '', index) => [
    ...splitParagraphs(openingText),
    ...splitStem(steps[index]?.prompt ?? '').caseParagraphs,
  ]);
}
