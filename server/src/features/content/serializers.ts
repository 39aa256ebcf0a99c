// Each preview lists its fields explicitly, so that a new column is locked by default.
import type { flashcards, questions, referenceCards, scenarios } from '../../db/schema/content.ts';
import type { ContentUpdate } from './schemas.ts';

const PREVIEW_CHARACTER_COUNT = 120;

export function serializeQuestion(
  row: typeof questions.$inferSelect,
  hasFullAccess: boolean,
): ContentUpdate['questions'][number] {
  const tags = {
    id: row.id,
    version: row.version,
    isRetired: row.isRetired,
    moduleId: row.moduleId,
    difficulty: row.difficulty,
    cognitiveLevel: row.cognitiveLevel,
    setting: row.setting,
    blueprint: row.blueprint,
    tracks: row.tracks,
    isFree: row.isFree,
  };
  if (!hasFullAccess && !row.isFree) {
    const stem = [...row.stem].slice(0, PREVIEW_CHARACTER_COUNT).join('');
    return { ...tags, isLocked: true, stem };
  }
  return {
    ...tags,
    isLocked: false,
    stem: row.stem,
    promptVersion: row.promptVersion,
    options: row.options,
    correctIndex: row.correctIndex,
    optionExplanations: row.optionExplanations,
    rationale: row.rationale,
    clinicalData: row.clinicalData,
    figure: row.figureSvg ? { svg: row.figureSvg, altText: row.figureAltText ?? '' } : null,
    referenceCardId: row.referenceCardId,
  };
}

export function serializeScenario(
  row: typeof scenarios.$inferSelect,
  hasFullAccess: boolean,
): ContentUpdate['scenarios'][number] {
  const { id, version, isRetired, title, setting, isFree } = row;
  const preview = { id, version, isRetired, title, setting, isFree };
  if (!hasFullAccess && !isFree) return { ...preview, isLocked: true };
  return { ...preview, isLocked: false, caseText: row.caseText, steps: row.steps };
}

export function serializeFlashcard(
  row: typeof flashcards.$inferSelect,
  hasFullAccess: boolean,
): ContentUpdate['flashcards'][number] {
  const { id, version, isRetired, moduleId } = row;
  const preview = { id, version, isRetired, moduleId };
  if (!hasFullAccess) return { ...preview, isLocked: true };
  return { ...preview, isLocked: false, front: row.front, back: row.back };
}

export function serializeReferenceCard(
  row: typeof referenceCards.$inferSelect,
  hasFullAccess: boolean,
): ContentUpdate['referenceCards'][number] {
  const { id, version, isRetired, kind, title, category } = row;
  const preview = { id, version, isRetired, kind, title, category };
  if (!hasFullAccess) return { ...preview, isLocked: true };
  return { ...preview, isLocked: false, summary: row.summary, body: row.body };
}
