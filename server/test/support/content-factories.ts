import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import type { Database } from '../../src/db/connection.ts';
import { importContent } from '../../src/features/content-import/import-content.ts';

export function buildOptions(texts: string[], correctIndex = 0) {
  return texts.map((text, index) => ({
    text,
    isCorrect: index === correctIndex,
    explanation: `Explanation ${index}`,
  }));
}

export function buildQuestionItem(overrides: object = {}) {
  return {
    id: 'cannula-flow',
    difficulty: 'foundation',
    cognitiveLevel: 'apply',
    setting: 'floor',
    blueprint: 'III',
    outlineCode: 'III.C',
    tracks: ['usMultipleChoice', 'usCombined', 'canadian'],
    stem: 'A patient needs about 28% oxygen.\n\nWhich cannula flow should be set?',
    options: buildOptions(['1 L/min', '2 L/min', '4 L/min', '6 L/min'], 1),
    rationale: 'Each liter adds about 4%.',
    ...overrides,
  };
}

/** Imports a temporary content directory. `files` maps a path to its text or its YAML value. */
export async function importFiles(db: Database, files: Record<string, unknown>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'eupnea-content-'));
  const modules = [{ id: 'oxygen', name: 'Oxygen Therapy' }];
  for (const [filePath, value] of Object.entries<unknown>({ 'modules.yaml': modules, ...files })) {
    const absolutePath = path.join(directory, filePath);
    mkdirSync(path.dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, typeof value === 'string' ? value : stringify(value));
  }
  return importContent(db, directory).finally(() => rmSync(directory, { recursive: true }));
}
