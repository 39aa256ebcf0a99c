import type {
  flashcards,
  modules,
  questions,
  referenceCards,
  scenarios,
} from '../../db/schema/content.ts';
import { type ContentFiles, getModuleId } from './read-content-files.ts';

interface ContentRows {
  modules: (typeof modules.$inferInsert)[];
  referenceCards: (typeof referenceCards.$inferInsert)[];
  questions: (typeof questions.$inferInsert)[];
  scenarios: (typeof scenarios.$inferInsert)[];
  flashcards: (typeof flashcards.$inferInsert)[];
}

export function buildRows(files: ContentFiles): ContentRows {
  return {
    modules: files.modules.map(({ item }, index) => ({ ...item, sortOrder: index + 1 })),
    referenceCards: files.referenceCards.map(({ filePath, item }) => ({
      ...item,
      kind: filePath.startsWith('tips/') ? 'tip' : 'library',
    })),
    questions: files.questions.map((entry) => {
      const { options, figure, hasAnalyzerError, ...fields } = entry.item;
      return {
        ...fields,
        moduleId: getModuleId(entry),
        options: options.map((option) => option.text),
        correctIndex: options.findIndex((option) => option.isCorrect),
        optionExplanations: options.map((option) => option.explanation),
        figureSvg: (figure && files.figures.get(figure.file)) ?? null,
        figureAltText: figure?.altText ?? null,
      };
    }),
    scenarios: files.scenarios.map(({ item }) => item),
    flashcards: files.flashcards.map((entry) => ({ ...entry.item, moduleId: getModuleId(entry) })),
  };
}
