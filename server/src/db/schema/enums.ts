import { pgEnum } from 'drizzle-orm/pg-core';

import * as vocabulary from '../../lib/vocabulary.ts';

export const trackEnum = pgEnum('track', vocabulary.TRACKS);
export const difficultyEnum = pgEnum('difficulty', vocabulary.DIFFICULTIES);
export const cognitiveLevelEnum = pgEnum('cognitive_level', vocabulary.COGNITIVE_LEVELS);
export const settingEnum = pgEnum('setting', vocabulary.SETTINGS);
/** Not named blueprint_section: Adminer takes a type name that contains "int" for a number. */
export const blueprintSectionEnum = pgEnum('exam_section', vocabulary.BLUEPRINT_SECTIONS);
export const outlineCodeEnum = pgEnum('outline_code', vocabulary.OUTLINE_CODES);
export const referenceCardKindEnum = pgEnum('reference_card_kind', vocabulary.REFERENCE_CARD_KINDS);
export const answerSourceEnum = pgEnum('answer_source', vocabulary.ANSWER_SOURCES);
export const examStatusEnum = pgEnum('exam_status', vocabulary.EXAM_STATUSES);
export const flashcardRatingEnum = pgEnum('flashcard_rating', vocabulary.FLASHCARD_RATINGS);
export const reportReasonEnum = pgEnum('report_reason', vocabulary.REPORT_REASONS);
export const planEnum = pgEnum('plan', vocabulary.PLANS);
