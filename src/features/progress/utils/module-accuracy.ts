import { calculatePercent } from '@/lib/format';

/** Fewer answers than this say too little about a module. */
export const MIN_MODULE_ANSWER_COUNT = 10;
const WEAKEST_MODULE_COUNT = 3;

export interface AnswerCounts {
  answerCount: number;
  correctCount: number;
}

/** Returns the modules that have enough answers, with their accuracy, lowest first. */
export function rankModulesByAccuracy<Module extends AnswerCounts>(modules: Module[]) {
  return modules
    .filter(({ answerCount }) => answerCount >= MIN_MODULE_ANSWER_COUNT)
    .map((module) => ({
      ...module,
      accuracyPercent: calculatePercent(module.correctCount, module.answerCount),
    }))
    .sort((first, second) => first.accuracyPercent - second.accuracyPercent);
}

export function findWeakestModules<Module extends AnswerCounts>(modules: Module[]) {
  return rankModulesByAccuracy(modules).slice(0, WEAKEST_MODULE_COUNT);
}
