// Usage: check-content [moduleId...]. With module ids, the question checks cover those modules only.
import { formatCoverage } from '../features/content-check/coverage.ts';
import { findDuplicateStems } from '../features/content-check/duplicate-stems.ts';
import {
  findStrategyErrors,
  formatStrategyScore,
  scoreStrategies,
} from '../features/content-check/guessing-strategies.ts';
import { findItemErrors } from '../features/content-check/item-checks.ts';
import { findReferenceErrors } from '../features/content-import/find-reference-errors.ts';
import {
  formatEntryError,
  getModuleId,
  readContentFiles,
} from '../features/content-import/read-content-files.ts';
import { CONTENT_DIRECTORY } from '../lib/paths.ts';

const moduleIds = process.argv.slice(2);
const { files, errors: schemaErrors } = readContentFiles(CONTENT_DIRECTORY);
const entries = files.questions.filter(
  (entry) => moduleIds.length === 0 || moduleIds.includes(getModuleId(entry)),
);
const questions = entries.map(({ item }) => item);

const errors = [
  ...schemaErrors,
  ...findReferenceErrors(files),
  ...entries.flatMap((entry) =>
    findItemErrors(entry.item).map(({ field, message }) => formatEntryError(entry, field, message)),
  ),
  ...findDuplicateStems(entries),
  ...findStrategyErrors(questions),
];

console.log(formatCoverage({ ...files, questions: entries }));
console.log('Guessing strategies:');
for (const score of scoreStrategies(questions)) console.log(`  ${formatStrategyScore(score)}`);

if (errors.length > 0) {
  console.error(`\nContent errors: ${errors.length}\n${errors.join('\n')}`);
  process.exitCode = 1;
}
