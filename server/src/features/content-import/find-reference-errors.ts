import {
  type ContentFiles,
  type FileEntry,
  formatEntryError,
  getModuleId,
} from './read-content-files.ts';

function findDuplicateIds(entries: FileEntry<{ id: string }>[]): string[] {
  const filePathsById = new Map<string, string>();
  return entries.flatMap((entry) => {
    const otherFilePath = filePathsById.get(entry.item.id);
    filePathsById.set(entry.item.id, entry.filePath);
    return otherFilePath ? [formatEntryError(entry, 'id', `also used in ${otherFilePath}`)] : [];
  });
}

/** Finds duplicate ids, and references to modules, cards or figures that do not exist. */
export function findReferenceErrors(files: ContentFiles): string[] {
  const { modules, questions, scenarios, flashcards, referenceCards, figures } = files;
  const moduleIds = new Set(modules.map(({ item }) => item.id));
  const cardIds = new Set(referenceCards.map(({ item }) => item.id));
  const errors = [modules, questions, scenarios, flashcards, referenceCards].flatMap(
    findDuplicateIds,
  );

  if (modules.length === 0) errors.push('modules.yaml: expected at least one module');
  for (const entry of [...questions, ...flashcards]) {
    const moduleId = getModuleId(entry);
    if (!moduleIds.has(moduleId)) {
      errors.push(formatEntryError(entry, 'moduleId', `${moduleId} is not in modules.yaml`));
    }
  }
  for (const entry of questions) {
    const { referenceCardId, figure } = entry.item;
    if (referenceCardId && !cardIds.has(referenceCardId)) {
      errors.push(
        formatEntryError(
          entry,
          'referenceCardId',
          `${referenceCardId} is not in library/ or tips/`,
        ),
      );
    }
    if (figure && !figures.has(figure.file)) {
      errors.push(formatEntryError(entry, 'figure.file', `${figure.file} is not in figures/`));
    }
  }
  return errors;
}
