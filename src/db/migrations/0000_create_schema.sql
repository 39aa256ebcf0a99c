CREATE TABLE `flashcards` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`is_retired` integer NOT NULL,
	`front` text,
	`back` text
);
--> statement-breakpoint
CREATE TABLE `modules` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL,
	`is_retired` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `question_bodies` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`prompt_version` integer NOT NULL,
	`correct_index` integer NOT NULL,
	`options` text NOT NULL,
	`option_explanations` text NOT NULL,
	`rationale` text NOT NULL,
	`clinical_data` text NOT NULL,
	`reference_card_id` text,
	`figure` text
);
--> statement-breakpoint
CREATE TABLE `question_texts` (
	`id` text PRIMARY KEY NOT NULL,
	`stem` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`difficulty` text NOT NULL,
	`cognitive_level` text NOT NULL,
	`setting` text NOT NULL,
	`blueprint` text NOT NULL,
	`tracks` text NOT NULL,
	`is_free` integer NOT NULL,
	`is_retired` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reference_cards` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`is_retired` integer NOT NULL,
	`summary` text,
	`body` text
);
--> statement-breakpoint
CREATE TABLE `scenarios` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`setting` text NOT NULL,
	`is_free` integer NOT NULL,
	`is_retired` integer NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`case_text` text,
	`steps` text
);
--> statement-breakpoint
CREATE TABLE `content_cursors` (
	`id` text PRIMARY KEY DEFAULT 'singleton' NOT NULL,
	`version` integer NOT NULL,
	`has_full_access` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_challenges` (
	`date` text PRIMARY KEY NOT NULL,
	`has_full_access` integer NOT NULL,
	`question_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` text PRIMARY KEY DEFAULT 'singleton' NOT NULL,
	`active` integer NOT NULL,
	`plan` text,
	`expires_at` text,
	`last_checked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `practice_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`source` text NOT NULL,
	`module_id` text,
	`question_ids` text NOT NULL,
	`flags` text NOT NULL,
	`current_index` integer NOT NULL,
	`is_finished` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_cursors` (
	`id` text PRIMARY KEY DEFAULT 'singleton' NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scenario_drafts` (
	`scenario_id` text PRIMARY KEY NOT NULL,
	`scenario_version` integer NOT NULL,
	`choices` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `started_exams` (
	`exam_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`record_key` text NOT NULL,
	`rejection` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_record_index` ON `sync_queue` (`kind`,`record_key`);--> statement-breakpoint
CREATE TABLE `answers` (
	`id` text PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`question_version` integer NOT NULL,
	`chosen_index` integer NOT NULL,
	`correct` integer NOT NULL,
	`session_id` text,
	`source` text NOT NULL,
	`answered_at` text NOT NULL,
	`local_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `answers_question_index` ON `answers` (`question_id`,`answered_at`,`id`,`correct`,`source`,`session_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `answers_session_index` ON `answers` (`session_id`);--> statement-breakpoint
CREATE INDEX `answers_date_index` ON `answers` (`local_date`);--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`question_id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `exam_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`track` text NOT NULL,
	`length` integer NOT NULL,
	`timed` integer NOT NULL,
	`current_index` integer NOT NULL,
	`score_pct` real,
	`started_at` text NOT NULL,
	`ends_at` text,
	`submitted_at` text,
	`updated_at` text NOT NULL,
	`filters` text NOT NULL,
	`flags` text NOT NULL,
	`crossed_out_options` text NOT NULL,
	`question_ids` text NOT NULL,
	`question_sections` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flashcard_reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`flashcard_id` text NOT NULL,
	`last_rating` text NOT NULL,
	`reviewed_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flashcard_reviews_card_index` ON `flashcard_reviews` (`flashcard_id`,`reviewed_at`,`id`);--> statement-breakpoint
CREATE TABLE `milestones` (
	`code` text PRIMARY KEY NOT NULL,
	`earned_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`question_id` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`text` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`track` text NOT NULL,
	`exam_date` text,
	`daily_goal` integer NOT NULL,
	`reminder_time` text,
	`streak_alerts` integer NOT NULL,
	`timezone` text NOT NULL,
	`onboarded_at` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `question_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`question_version` integer NOT NULL,
	`reason` text NOT NULL,
	`comment` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scenario_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`scenario_id` text NOT NULL,
	`choices` text NOT NULL,
	`points` integer NOT NULL,
	`completed_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `streaks` (
	`id` text PRIMARY KEY DEFAULT 'singleton' NOT NULL,
	`current` integer NOT NULL,
	`longest` integer NOT NULL,
	`last_active_date` text NOT NULL,
	`updated_at` text NOT NULL
);
