import { isDeepStrictEqual } from 'node:util';

import { eq, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import {
  contentVersions,
  flashcards,
  importedItems,
  modules,
  questions,
  referenceCards,
  scenarios,
} from '../../db/schema/content.ts';
import { buildRows } from './build-rows.ts';
import { findReferenceErrors } from './find-reference-errors.ts';
import { readContentFiles } from './read-content-files.ts';

type ContentTable = PgTable & { id: PgColumn };
type Item = Record<string, unknown>;

interface ImportReport {
  writtenCount: number;
  /** `table/id` of each item that both its file and an editor changed. */
  conflicts: string[];
}

class InvalidContentError extends Error {
  constructor(errors: string[]) {
    super(`The content files are invalid, so nothing was imported:\n${errors.join('\n')}`);
  }
}

async function writeItem(db: Database, table: ContentTable, itemId: string, item: Item) {
  await db.insert(table).values(item).onConflictDoUpdate({ target: table.id, set: item });
  await db
    .insert(importedItems)
    .values({ tableName: getTableName(table), itemId, item })
    .onConflictDoUpdate({ target: [importedItems.tableName, importedItems.itemId], set: { item } });
}

/** Merges `fileRows` into `table`, with the previous import as the common base. */
async function mergeTable(
  db: Database,
  table: ContentTable,
  fileRows: { id: string }[],
): Promise<ImportReport> {
  const tableName = getTableName(table);
  const baseRows = await db
    .select()
    .from(importedItems)
    .where(eq(importedItems.tableName, tableName));
  const storedRows: Item[] = await db.select().from(table);

  const baseItems = new Map(baseRows.map(({ itemId, item }) => [itemId, item]));
  const storedItems = new Map(
    storedRows.map(({ version, promptVersion, ...item }) => [item.id, item]),
  );
  const fileItems = new Map<string, Item>();
  // An imported item that is no longer in the files is retired.
  for (const [id, item] of baseItems) fileItems.set(id, { ...item, isRetired: true });
  for (const row of fileRows) fileItems.set(row.id, { ...row, isRetired: false });

  const report: ImportReport = { writtenCount: 0, conflicts: [] };
  for (const [id, fileItem] of fileItems) {
    const baseItem = baseItems.get(id);
    const storedItem = storedItems.get(id);
    if (isDeepStrictEqual(fileItem, baseItem)) continue;

    if (isDeepStrictEqual(storedItem, baseItem) || isDeepStrictEqual(storedItem, fileItem)) {
      await writeItem(db, table, id, fileItem);
      report.writtenCount += 1;
    } else {
      report.conflicts.push(`${tableName}/${id}`);
    }
  }
  return report;
}

/** Imports the files in `directory` whole or not at all. */
export async function importContent(db: Database, directory: string): Promise<ImportReport> {
  const { files, errors } = readContentFiles(directory);
  errors.push(...findReferenceErrors(files));
  if (errors.length > 0) throw new InvalidContentError(errors);
  const rows = buildRows(files);

  return db.transaction(async (tx) => {
    // Every content write takes this lock, so no edit can land between a read and its merge.
    await tx.select().from(contentVersions).for('update');
    const reports = [
      await mergeTable(tx, modules, rows.modules),
      await mergeTable(tx, referenceCards, rows.referenceCards),
      await mergeTable(tx, questions, rows.questions),
      await mergeTable(tx, scenarios, rows.scenarios),
      await mergeTable(tx, flashcards, rows.flashcards),
    ];
    return {
      writtenCount: reports.reduce((sum, report) => sum + report.writtenCount, 0),
      conflicts: reports.flatMap((report) => report.conflicts),
    };
  });
}

export function formatImportReport({ writtenCount, conflicts }: ImportReport): string {
  return [
    `Content items added or updated: ${writtenCount}`,
    ...conflicts.map((item) => `Conflict, left as the editor saved it: ${item}`),
  ].join('\n');
}
