import { MIN_OPTION_COUNT } from '../../lib/content-part-schemas.ts';
import type { QuestionFileItem } from '../content-import/file-schemas.ts';
import { countSharedWords, extractKeywords } from './words.ts';

const MAX_STANDARD_ERRORS = 3;

/** A strategy picks the option that it rates highest, and breaks ties at random. */
interface Strategy {
  name: string;
  rateOption: (option: { text: string; index: number; stem: string }) => number;
}

const STRATEGIES: Strategy[] = [
  { name: 'longest option', rateOption: ({ text }) => text.length },
  { name: 'shortest option', rateOption: ({ text }) => -text.length },
  {
    name: 'most words shared with the stem',
    rateOption: ({ text, stem }) => countSharedWords(extractKeywords(text), extractKeywords(stem)),
  },
  ...Array.from({ length: MIN_OPTION_COUNT }, (_, position): Strategy => ({
    name: `position ${position + 1}`,
    rateOption: ({ index }) => Number(index === position),
  })),
];

interface StrategyScore {
  name: string;
  scorePercent: number;
  /** Signed distance from the score expected by chance. */
  standardErrors: number;
}

function calculateSuccessProbability(
  strategy: Strategy,
  { stem, options }: QuestionFileItem,
): number {
  const ratings = options.map(({ text }, index) => strategy.rateOption({ text, index, stem }));
  const maxRating = Math.max(...ratings);
  const candidates = options.filter((_, index) => ratings[index] === maxRating);
  return candidates.some((option) => option.isCorrect) ? 1 / candidates.length : 0;
}

export function scoreStrategies(questions: QuestionFileItem[]): StrategyScore[] {
  const chances = questions.map((question) => 1 / question.options.length);
  const chanceScore = chances.reduce((sum, chance) => sum + chance, 0);
  const standardError = Math.sqrt(chances.reduce((sum, chance) => sum + chance * (1 - chance), 0));

  return STRATEGIES.map((strategy) => {
    const score = questions.reduce(
      (sum, question) => sum + calculateSuccessProbability(strategy, question),
      0,
    );
    return {
      name: strategy.name,
      scorePercent: (100 * score) / questions.length,
      standardErrors: (score - chanceScore) / standardError,
    };
  });
}

export function formatStrategyScore({ name, scorePercent, standardErrors }: StrategyScore): string {
  return `"${name}" scores ${scorePercent.toFixed(1)}%, ${standardErrors.toFixed(1)} standard errors from chance`;
}

export function findStrategyErrors(questions: QuestionFileItem[]): string[] {
  return scoreStrategies(questions)
    .filter((score) => Math.abs(score.standardErrors) > MAX_STANDARD_ERRORS)
    .map((score) => `questions: strategy ${formatStrategyScore(score)}`);
}
