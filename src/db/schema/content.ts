// A nullable body column, or a missing question body, belongs to an item that arrived locked.
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  BlueprintSection,
  ClinicalDatum,
  CognitiveLevel,
  Difficulty,
  Figure,
  ReferenceCardKind,
  ScenarioStep,
  Setting,
  Track,
} from '@/api/types';

import { createBooleanColumn, createJsonColumn } from '../columns';

export const modules = sqliteTable('modules', {
  id: text().primaryKey(),
  name: text().notNull(),
  sortOrder: integer().notNull(),
  isRetired: createBooleanColumn(),
});

/** Holds only the tags, so that counting and filtering scan narrow rows. */
export const questions = sqliteTable('questions', {
  id: text().primaryKey(),
  moduleId: text().notNull(),
  difficulty: text().$type<Difficulty>().notNull(),
  cognitiveLevel: text().$type<CognitiveLevel>().notNull(),
  setting: text().$type<Setting>().notNull(),
  blueprint: text().$type<BlueprintSection>().notNull(),
  tracks: createJsonColumn<Track[]>().notNull(),
  isFree: createBooleanColumn(),
  isRetired: createBooleanColumn(),
});

/** Until the question's body is downloaded, `stem` is its first 120 characters. */
export const questionTexts = sqliteTable('question_texts', {
  id: text().primaryKey(),
  stem: text().notNull(),
  searchText: text().notNull(),
});

export const questionBodies = sqliteTable('question_bodies', {
  id: text().primaryKey(),
  version: integer().notNull(),
  promptVersion: integer().notNull(),
  correctIndex: integer().notNull(),
  options: createJsonColumn<string[]>().notNull(),
  optionExplanations: createJsonColumn<string[]>().notNull(),
  rationale: text().notNull(),
  clinicalData: createJsonColumn<ClinicalDatum[]>().notNull(),
  referenceCardId: text(),
  figure: createJsonColumn<Figure>(),
});

export const scenarios = sqliteTable('scenarios', {
  id: text().primaryKey(),
  title: text().notNull(),
  setting: text().$type<Setting>().notNull(),
  isFree: createBooleanColumn(),
  isRetired: createBooleanColumn(),
  /** The version of the body, which a preview leaves unchanged. */
  version: integer().notNull().default(0),
  caseText: text(),
  steps: createJsonColumn<ScenarioStep[]>(),
});

export const flashcards = sqliteTable('flashcards', {
  id: text().primaryKey(),
  moduleId: text().notNull(),
  isRetired: createBooleanColumn(),
  front: text(),
  back: text(),
});

export const referenceCards = sqliteTable('reference_cards', {
  id: text().primaryKey(),
  kind: text().$type<ReferenceCardKind>().notNull(),
  title: text().notNull(),
  category: text().notNull(),
  isRetired: createBooleanColumn(),
  summary: text(),
  body: text(),
});
