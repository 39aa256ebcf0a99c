import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml, YAMLError } from 'yaml';
import { z } from 'zod';

import { formatIssues } from '../../lib/field-schemas.ts';
import {
  flashcardFileSchema,
  moduleFileSchema,
  questionFileSchema,
  referenceCardFileSchema,
  scenarioFileSchema,
} from './file-schemas.ts';

/** A valid item and its file's path, relative to the content directory. */
export interface FileEntry<Item> {
  filePath: string;
  item: Item;
}

const FRONT_MATTER_PATTERN = /^---\n(.*?)\n---\n(.*)$/s;
const identifiedItemSchema = z.object({ id: z.string() });

function readText(directory: string, filePath: string): string {
  return new TextDecoder()
    .decode(readFileSync(path.join(directory, filePath)))
    .replace(/\r\n?/g, '\n');
}

function parseItems(filePath: string, text: string): unknown[] {
  if (filePath.endsWith('.md')) {
    const [, frontMatter = '', body = text] = FRONT_MATTER_PATTERN.exec(text.trimStart()) ?? [];
    return [{ id: path.basename(filePath, '.md'), ...parseYaml(frontMatter), body }];
  }
  const document: unknown = parseYaml(text);
  return Array.isArray(document) ? document : [document];
}

/** Reads every content file in `directory`. Each error names the file, the item and the field. */
export function readContentFiles(directory: string) {
  const errors: string[] = [];
  const unreadPaths = new Set(
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
      .map((entry) =>
        path.relative(directory, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'),
      )
      .sort(),
  );

  function readFiles(pathPattern: RegExp): [filePath: string, text: string][] {
    const filePaths = [...unreadPaths].filter((filePath) => pathPattern.test(filePath));
    for (const filePath of filePaths) unreadPaths.delete(filePath);
    return filePaths.map((filePath) => [filePath, readText(directory, filePath)]);
  }

  function validateItems<Item>(filePath: string, items: unknown[], schema: z.ZodType<Item>) {
    return items.flatMap((item, index) => {
      const result = schema.safeParse(item);
      if (result.success) return [{ filePath, item: result.data }];

      const itemName = identifiedItemSchema.safeParse(item).data?.id ?? `item ${index + 1}`;
      errors.push(
        ...formatIssues(result.error).map((issue) => `${filePath}: ${itemName}: ${issue}`),
      );
      return [];
    });
  }

  function readEntries<Item>(pathPattern: RegExp, schema: z.ZodType<Item>): FileEntry<Item>[] {
    return readFiles(pathPattern).flatMap(([filePath, text]) => {
      try {
        return validateItems(filePath, parseItems(filePath, text), schema);
      } catch (error) {
        if (!(error instanceof YAMLError)) throw error;
        errors.push(`${filePath}: ${error.message}`);
        return [];
      }
    });
  }

  const files = {
    modules: readEntries(/^modules\.yaml$/, moduleFileSchema),
    questions: readEntries(/^questions\/[^/]+\/[^/]+\.yaml$/, questionFileSchema),
    scenarios: readEntries(/^scenarios\/[^/]+\.yaml$/, scenarioFileSchema),
    flashcards: readEntries(/^flashcards\/[^/]+\.yaml$/, flashcardFileSchema),
    referenceCards: readEntries(/^(library|tips)\/[^/]+\.md$/, referenceCardFileSchema),
    figures: new Map(
      readFiles(/^figures\/[^/]+\.svg$/).map(([filePath, svg]) => [path.basename(filePath), svg]),
    ),
  };
  // An ignored file would have its items retired by the next import.
  errors.push(...[...unreadPaths].map((filePath) => `${filePath}: path matches no content kind`));
  return { files, errors };
}

export type ContentFiles = ReturnType<typeof readContentFiles>['files'];

/** Returns the module id in `questions/<id>/<topic>.yaml` or `flashcards/<id>.yaml`. */
export function getModuleId({ filePath }: FileEntry<unknown>): string {
  return path.basename(filePath.split('/')[1] ?? '', '.yaml');
}

export function formatEntryError(
  entry: FileEntry<{ id: string }>,
  field: string,
  message: string,
): string {
  return `${entry.filePath}: ${entry.item.id}: ${field}: ${message}`;
}
