import type { components } from './schema';

type Schemas = components['schemas'];

export type BlueprintSection = Schemas['BlueprintSection'];
export type ClinicalDatum = Schemas['ClinicalDatum'];
export type CognitiveLevel = Schemas['CognitiveLevel'];
export type ContentUpdate = Schemas['ContentUpdate'];
export type Difficulty = Schemas['Difficulty'];
export type Entitlement = Schemas['Entitlement'];
export type ErrorBody = Schemas['Error'];
export type Figure = Schemas['Figure'];
export type LinkPurpose = Schemas['LinkPurpose'];
export type PlanId = Schemas['PlanId'];
export type Profile = Schemas['Profile'];
export type RecordKind = Schemas['RecordKind'];
export type RecordPage = Schemas['RecordPage'];
export type ReferenceCardKind = Schemas['ReferenceCard']['kind'];
export type ScenarioStep = Schemas['ScenarioStep'];
export type Session = Schemas['Session'];
export type Setting = Schemas['Setting'];
export type Track = Schemas['Track'];
export type VitalSigns = Schemas['VitalSigns'];

export type Answer = RecordPage['answers'][number];
export type AnswerSource = Answer['source'];
export type Bookmark = RecordPage['bookmarks'][number];
export type ExamSession = RecordPage['examSessions'][number];
export type FlashcardReview = RecordPage['flashcardReviews'][number];
export type Milestone = RecordPage['milestones'][number];
export type Note = RecordPage['notes'][number];
export type QuestionReport = RecordPage['questionReports'][number];
export type ScenarioAttempt = RecordPage['scenarioAttempts'][number];
