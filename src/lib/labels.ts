import type { BlueprintSection, CognitiveLevel, Difficulty, Setting, Track } from '@/api/types';

export const TRACKS: Track[] = ['usCombined', 'usMultipleChoice', 'canadian'];
export const TRACK_LABELS: Record<Track, string> = {
  usCombined: 'US combined',
  usMultipleChoice: 'US multiple-choice',
  canadian: 'Canadian',
};

export const DIFFICULTIES: Difficulty[] = ['foundation', 'examReady', 'mastery'];
export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  foundation: 'Foundation',
  examReady: 'Exam-level',
  mastery: 'Beyond exam',
};

export const COGNITIVE_LEVELS: CognitiveLevel[] = ['recall', 'apply', 'analyze'];
export const COGNITIVE_LEVEL_LABELS: Record<CognitiveLevel, string> = {
  recall: 'Recall',
  apply: 'Apply',
  analyze: 'Analyze',
};

export const SETTINGS: Setting[] = [
  'ICU',
  'floor',
  'ED',
  'NICU',
  'PFTLab',
  'homeCare',
  'transport',
  'other',
];
export const SETTING_LABELS: Record<Setting, string> = {
  ICU: 'ICU',
  floor: 'Floor',
  ED: 'ED',
  NICU: 'NICU',
  PFTLab: 'PFT lab',
  homeCare: 'Home care',
  transport: 'Transport',
  other: 'Other',
};

export const BLUEPRINT_SECTIONS: BlueprintSection[] = ['I', 'II', 'III', 'DCJ'];
export const BLUEPRINT_SECTION_LABELS: Record<BlueprintSection, string> = {
  I: 'Patient data',
  II: 'Devices',
  III: 'Interventions',
  DCJ: 'Clinical judgment',
};
