import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** 300 questions on every track. 30 are free, and 12 have the NICU setting. */
const MODULES = [
  { id: 'patient-assessment', questionCount: 60, freeCount: 10, setting: 'ED' },
  { id: 'blood-gases', questionCount: 60, freeCount: 10, setting: 'floor' },
  { id: 'ventilation', questionCount: 138, freeCount: 0, setting: 'ICU' },
  { id: 'oxygen-therapy', questionCount: 30, freeCount: 10, setting: 'floor' },
  { id: 'neonatal-pediatric', questionCount: 12, freeCount: 0, setting: 'NICU' },
];
const OUTLINE_CODES = ['I.A', 'II.A', 'III.C', 'III.E', 'DCJ.ards', 'DCJ.trauma'];

export const CORRECT_OPTION_TEXT = 'Indicated action';
export const INCORRECT_OPTION_TEXT = 'Distractor';

function buildQuestion({ id, freeCount, setting }: (typeof MODULES)[number], index: number) {
  const outlineCode = OUTLINE_CODES[index % OUTLINE_CODES.length];
  return {
    id: `${id}-${index + 1}`,
    difficulty: ['foundation', 'examReady', 'mastery'][index % 3],
    cognitiveLevel: ['apply', 'analyze'][index % 2],
    setting,
    blueprint: outlineCode?.split('.')[0],
    outlineCode,
    tracks: ['usMultipleChoice', 'usCombined', 'canadian'],
    isFree: index < freeCount,
    stem: `Case ${id}-${index + 1} has a low PaO₂.\n\nWhat should the therapist do?`,
    options: [0, 1, 2, 3].map((optionIndex) => {
      const isCorrect = optionIndex === index % 4;
      const text = isCorrect ? CORRECT_OPTION_TEXT : `${INCORRECT_OPTION_TEXT} ${optionIndex}`;
      return { text, isCorrect, explanation: `Explanation ${optionIndex}` };
    }),
    rationale: `Reasoning for ${id}-${index + 1}.`,
  };
}

/** Writes the files of `e2e/content` and the generated questions to `outputDirectory`. */
export function writeFixtureBank(outputDirectory: string): void {
  cpSync(path.resolve(__dirname, '../content'), outputDirectory, { recursive: true });

  for (const module of MODULES) {
    const moduleDirectory = path.join(outputDirectory, 'questions', module.id);
    const questions = Array.from({ length: module.questionCount }, (_, index) =>
      buildQuestion(module, index),
    );
    mkdirSync(moduleDirectory, { recursive: true });
    // JSON is valid YAML.
    writeFileSync(path.join(moduleDirectory, 'generated.yaml'), JSON.stringify(questions));
  }
}
