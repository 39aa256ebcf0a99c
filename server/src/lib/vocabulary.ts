export const TRACKS = ['usMultipleChoice', 'usCombined', 'canadian'] as const;
export const DIFFICULTIES = ['foundation', 'examReady', 'mastery'] as const;
export const COGNITIVE_LEVELS = ['recall', 'apply', 'analyze'] as const;
export const SETTINGS = [
  'ICU',
  'floor',
  'ED',
  'NICU',
  'PFTLab',
  'homeCare',
  'transport',
  'other',
] as const;
export const BLUEPRINT_SECTIONS = ['I', 'II', 'III', 'DCJ'] as const;
export const OUTLINE_CODES = [
  'I.A',
  'I.B',
  'I.C',
  'I.D',
  'I.E',
  'II.A',
  'II.B',
  'III.A',
  'III.B',
  'III.C',
  'III.D',
  'III.E',
  'III.F',
  'III.G',
  'III.H',
  'III.I',
  'DCJ.chronicLung',
  'DCJ.trauma',
  'DCJ.cardiovascular',
  'DCJ.neurologic',
  'DCJ.infection',
  'DCJ.ards',
  'DCJ.otherMedical',
  'DCJ.perioperative',
  'DCJ.pediatric',
  'DCJ.neonatal',
] as const;
export const REFERENCE_CARD_KINDS = ['library', 'tip'] as const;
export const ANSWER_SOURCES = ['practice', 'exam', 'daily', 'quick10', 'review'] as const;
/** In ascending precedence: of two copies of an exam, the one with the later status wins. */
export const EXAM_STATUSES = ['inProgress', 'abandoned', 'expired', 'submitted'] as const;
export const FLASHCARD_RATINGS = ['knew', 'again'] as const;
export const REPORT_REASONS = ['wrongKey', 'unclear', 'outdated', 'typo', 'other'] as const;
export const PLANS = ['monthly', 'quarterly', 'annual', 'lifetime'] as const;

export type Plan = (typeof PLANS)[number];
