import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import type { ClinicalDatum, ScenarioStep } from '../../lib/content-part-schemas.ts';
import { CONTENT_ID_PATTERN, MAX_CONTENT_ID_LENGTH } from '../../lib/field-schemas.ts';
import {
  blueprintSectionEnum,
  cognitiveLevelEnum,
  difficultyEnum,
  outlineCodeEnum,
  referenceCardKindEnum,
  settingEnum,
  trackEnum,
} from './enums.ts';

/** Triggers stamp `version` and refuse deletions: see the `content_triggers` migration. */
const lifecycleColumns = {
  isRetired: boolean().notNull().default(false),
  version: integer().notNull().default(0),
};

function isContentId(column: AnyPgColumn): SQL {
  return sql`${column} ~ ${CONTENT_ID_PATTERN.source} and length(${column}) <= ${MAX_CONTENT_ID_LENGTH}`.inlineParams();
}

function areNotBlank(...columns: AnyPgColumn[]): SQL {
  return sql.join(
    columns.map((column) => sql`${column} ~ '\\S'`),
    sql` and `,
  );
}

export const contentVersions = pgTable('content_versions', { version: integer().notNull() });

/** Each item as the last import wrote it: the base of the next import's three-way merge. */
export const importedItems = pgTable(
  'imported_items',
  {
    tableName: text().notNull(),
    itemId: text().notNull(),
    item: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.itemId] })],
);

export const modules = pgTable(
  'modules',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    sortOrder: integer().notNull(),
    ...lifecycleColumns,
  },
  (table) => [
    check('id_is_lowercase_words_joined_by_hyphens', isContentId(table.id)),
    check('name_is_not_blank', areNotBlank(table.name)),
  ],
);

function createModuleKey(moduleId: AnyPgColumn) {
  return foreignKey({
    name: 'module_id_is_the_id_of_a_module',
    columns: [moduleId],
    foreignColumns: [modules.id],
  });
}

export const referenceCards = pgTable(
  'reference_cards',
  {
    id: text().primaryKey(),
    kind: referenceCardKindEnum().notNull(),
    title: text().notNull(),
    category: text().notNull().default('General'),
    summary: text().notNull().default(''),
    body: text().notNull(),
    ...lifecycleColumns,
  },
  (table) => [
    check('id_is_lowercase_words_joined_by_hyphens', isContentId(table.id)),
    check(
      'title_category_and_body_are_not_blank',
      areNotBlank(table.title, table.category, table.body),
    ),
  ],
);

export const questions = pgTable(
  'questions',
  {
    id: text().primaryKey(),
    moduleId: text().notNull(),
    stem: text().notNull(),
    options: text().array().notNull(),
    correctIndex: integer().notNull(),
    optionExplanations: text().array().notNull().default([]),
    rationale: text().notNull(),
    clinicalData: jsonb().$type<ClinicalDatum[]>().notNull().default([]),
    figureSvg: text(),
    figureAltText: text(),
    difficulty: difficultyEnum().notNull(),
    cognitiveLevel: cognitiveLevelEnum().notNull(),
    setting: settingEnum().notNull(),
    blueprint: blueprintSectionEnum().notNull(),
    outlineCode: outlineCodeEnum(),
    tracks: trackEnum().array().notNull(),
    isFree: boolean().notNull().default(false),
    /** The `version` at which the stem, data, figure, options or key last changed. */
    promptVersion: integer().notNull().default(0),
    guideline: text(),
    referenceCardId: text(),
    ...lifecycleColumns,
  },
  (table) => [
    check('id_is_lowercase_words_joined_by_hyphens', isContentId(table.id)),
    createModuleKey(table.moduleId),
    foreignKey({
      name: 'reference_card_id_is_the_id_of_a_reference_card',
      columns: [table.referenceCardId],
      foreignColumns: [referenceCards.id],
    }),
    check('stem_and_rationale_are_not_blank', areNotBlank(table.stem, table.rationale)),
    check(
      'options_are_4_to_6_texts_and_none_is_blank',
      sql`cardinality(${table.options}) between 4 and 6 and is_valid_text_list(${table.options})`,
    ),
    check(
      'correct_index_counts_from_0_and_points_to_an_option',
      sql`${table.correctIndex} between 0 and cardinality(${table.options}) - 1`,
    ),
    check(
      'option_explanations_are_one_for_each_option_or_none',
      sql`cardinality(${table.optionExplanations}) in (0, cardinality(${table.options})) and is_valid_text_list(${table.optionExplanations})`,
    ),
    check(
      'clinical_data_is_a_list_of_label_and_value_texts',
      sql`is_valid_clinical_data(${table.clinicalData})`,
    ),
    check(
      'figure_has_both_svg_and_alt_text',
      sql`(${table.figureSvg} is null) = (${table.figureAltText} is null) and ${table.figureSvg} ~ '<svg[^>]*viewBox=.*</svg>'`,
    ),
    check(
      'tracks_has_at_least_one_track',
      sql`cardinality(${table.tracks}) > 0 and is_valid_text_list(${table.tracks}::text[])`,
    ),
    check(
      'outline_code_is_in_the_blueprint_section',
      sql`split_part(${table.outlineCode}::text, '.', 1) = ${table.blueprint}::text`,
    ),
  ],
);

export const scenarios = pgTable(
  'scenarios',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    caseText: text().notNull(),
    steps: jsonb().$type<ScenarioStep[]>().notNull(),
    setting: settingEnum().notNull().default('other'),
    outlineCode: outlineCodeEnum(),
    isFree: boolean().notNull().default(false),
    ...lifecycleColumns,
  },
  (table) => [
    check('id_is_lowercase_words_joined_by_hyphens', isContentId(table.id)),
    check('title_and_case_text_are_not_blank', areNotBlank(table.title, table.caseText)),
    check(
      'steps_have_a_prompt_and_options_with_text_points_and_feedback',
      sql`is_valid_scenario_steps(${table.steps})`,
    ),
  ],
);

export const flashcards = pgTable(
  'flashcards',
  {
    id: text().primaryKey(),
    moduleId: text().notNull(),
    front: text().notNull(),
    back: text().notNull(),
    ...lifecycleColumns,
  },
  (table) => [
    check('id_is_lowercase_words_joined_by_hyphens', isContentId(table.id)),
    createModuleKey(table.moduleId),
    check('front_and_back_are_not_blank', areNotBlank(table.front, table.back)),
  ],
);
