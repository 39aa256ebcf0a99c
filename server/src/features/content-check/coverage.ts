import {
  BLUEPRINT_SECTIONS,
  COGNITIVE_LEVELS,
  DIFFICULTIES,
  OUTLINE_CODES,
  SETTINGS,
  TRACKS,
} from '../../lib/vocabulary.ts';
import { type ContentFiles, getModuleId } from '../content-import/read-content-files.ts';

function formatCounts(title: string, keys: readonly string[], values: string[]): string {
  const counts = keys.map((key) => `${key} ${values.filter((value) => value === key).length}`);
  return `${title}: ${counts.join(', ')}`;
}

export function formatCoverage(files: ContentFiles): string {
  const moduleIds = files.modules.map(({ item }) => item.id);
  const questions = files.questions.map(({ item }) => item);
  const combinedQuestions = questions.filter(({ tracks }) => tracks.includes('usCombined'));
  const tipCount = files.referenceCards.filter(({ filePath }) =>
    filePath.startsWith('tips/'),
  ).length;

  return [
    `Questions: ${questions.length}`,
    `  free: ${questions.filter(({ isFree }) => isFree).length}`,
    `  with a data table: ${questions.filter(({ clinicalData }) => clinicalData.length > 0).length}`,
    `  with a figure: ${questions.filter(({ figure }) => figure).length}`,
    `  Canadian only: ${questions.filter(({ tracks }) => tracks.every((track) => track === 'canadian')).length}`,
    formatCounts('  by module', moduleIds, files.questions.map(getModuleId)),
    formatCounts(
      '  by track',
      TRACKS,
      questions.flatMap(({ tracks }) => tracks),
    ),
    formatCounts(
      '  by section (usCombined)',
      BLUEPRINT_SECTIONS,
      combinedQuestions.map(({ blueprint }) => blueprint),
    ),
    formatCounts(
      '  by outline code (usCombined)',
      OUTLINE_CODES,
      combinedQuestions.map(({ outlineCode }) => outlineCode),
    ),
    formatCounts(
      '  by level',
      COGNITIVE_LEVELS,
      questions.map(({ cognitiveLevel }) => cognitiveLevel),
    ),
    formatCounts(
      '  by tier',
      DIFFICULTIES,
      questions.map(({ difficulty }) => difficulty),
    ),
    formatCounts(
      '  by setting',
      SETTINGS,
      questions.map(({ setting }) => setting),
    ),
    `Flashcards: ${files.flashcards.length}`,
    formatCounts('  by module', moduleIds, files.flashcards.map(getModuleId)),
    `Scenarios: ${files.scenarios.length}`,
    `Library cards: ${files.referenceCards.length - tipCount}`,
    `Tips: ${tipCount}`,
  ].join('\n');
}
