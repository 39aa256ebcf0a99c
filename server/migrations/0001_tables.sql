CREATE TYPE "public"."answer_source" AS ENUM('practice', 'exam', 'daily', 'quick10', 'review');--> statement-breakpoint
CREATE TYPE "public"."exam_section" AS ENUM('I', 'II', 'III', 'DCJ');--> statement-breakpoint
CREATE TYPE "public"."cognitive_level" AS ENUM('recall', 'apply', 'analyze');--> statement-breakpoint
CREATE TYPE "public"."difficulty" AS ENUM('foundation', 'examReady', 'mastery');--> statement-breakpoint
CREATE TYPE "public"."exam_status" AS ENUM('inProgress', 'abandoned', 'expired', 'submitted');--> statement-breakpoint
CREATE TYPE "public"."flashcard_rating" AS ENUM('knew', 'again');--> statement-breakpoint
CREATE TYPE "public"."outline_code" AS ENUM('I.A', 'I.B', 'I.C', 'I.D', 'I.E', 'II.A', 'II.B', 'III.A', 'III.B', 'III.C', 'III.D', 'III.E', 'III.F', 'III.G', 'III.H', 'III.I', 'DCJ.chronicLung', 'DCJ.trauma', 'DCJ.cardiovascular', 'DCJ.neurologic', 'DCJ.infection', 'DCJ.ards', 'DCJ.otherMedical', 'DCJ.perioperative', 'DCJ.pediatric', 'DCJ.neonatal');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('monthly', 'quarterly', 'annual', 'lifetime');--> statement-breakpoint
CREATE TYPE "public"."reference_card_kind" AS ENUM('library', 'tip');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('wrongKey', 'unclear', 'outdated', 'typo', 'other');--> statement-breakpoint
CREATE TYPE "public"."setting" AS ENUM('ICU', 'floor', 'ED', 'NICU', 'PFTLab', 'homeCare', 'transport', 'other');--> statement-breakpoint
CREATE TYPE "public"."track" AS ENUM('usMultipleChoice', 'usCombined', 'canadian');--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"plan" "plan",
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "magic_links" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"track" "track" DEFAULT 'usCombined' NOT NULL,
	"exam_date" date,
	"daily_goal" integer DEFAULT 20 NOT NULL,
	"reminder_time" text,
	"streak_alerts" boolean DEFAULT false NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"onboarded_at" timestamp with time zone,
	"updated_at" timestamp with time zone DEFAULT 'epoch' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_confirmed_at" timestamp with time zone,
	"sync_revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "email_is_lowercase" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "content_versions" (
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flashcards" (
	"id" text PRIMARY KEY NOT NULL,
	"module_id" text NOT NULL,
	"front" text NOT NULL,
	"back" text NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "id_is_lowercase_words_joined_by_hyphens" CHECK ("flashcards"."id" ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length("flashcards"."id") <= 100),
	CONSTRAINT "front_and_back_are_not_blank" CHECK ("flashcards"."front" ~ '\S' and "flashcards"."back" ~ '\S')
);
--> statement-breakpoint
CREATE TABLE "imported_items" (
	"table_name" text NOT NULL,
	"item_id" text NOT NULL,
	"item" jsonb NOT NULL,
	CONSTRAINT "imported_items_table_name_item_id_pk" PRIMARY KEY("table_name","item_id")
);
--> statement-breakpoint
CREATE TABLE "modules" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "id_is_lowercase_words_joined_by_hyphens" CHECK ("modules"."id" ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length("modules"."id") <= 100),
	CONSTRAINT "name_is_not_blank" CHECK ("modules"."name" ~ '\S')
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" text PRIMARY KEY NOT NULL,
	"module_id" text NOT NULL,
	"stem" text NOT NULL,
	"options" text[] NOT NULL,
	"correct_index" integer NOT NULL,
	"option_explanations" text[] DEFAULT '{}' NOT NULL,
	"rationale" text NOT NULL,
	"clinical_data" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"figure_svg" text,
	"figure_alt_text" text,
	"difficulty" "difficulty" NOT NULL,
	"cognitive_level" "cognitive_level" NOT NULL,
	"setting" "setting" NOT NULL,
	"blueprint" "exam_section" NOT NULL,
	"outline_code" "outline_code",
	"tracks" "track"[] NOT NULL,
	"is_free" boolean DEFAULT false NOT NULL,
	"prompt_version" integer DEFAULT 0 NOT NULL,
	"guideline" text,
	"reference_card_id" text,
	"is_retired" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "id_is_lowercase_words_joined_by_hyphens" CHECK ("questions"."id" ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length("questions"."id") <= 100),
	CONSTRAINT "stem_and_rationale_are_not_blank" CHECK ("questions"."stem" ~ '\S' and "questions"."rationale" ~ '\S'),
	CONSTRAINT "options_are_4_to_6_texts_and_none_is_blank" CHECK (cardinality("questions"."options") between 4 and 6 and is_valid_text_list("questions"."options")),
	CONSTRAINT "correct_index_counts_from_0_and_points_to_an_option" CHECK ("questions"."correct_index" between 0 and cardinality("questions"."options") - 1),
	CONSTRAINT "option_explanations_are_one_for_each_option_or_none" CHECK (cardinality("questions"."option_explanations") in (0, cardinality("questions"."options")) and is_valid_text_list("questions"."option_explanations")),
	CONSTRAINT "clinical_data_is_a_list_of_label_and_value_texts" CHECK (is_valid_clinical_data("questions"."clinical_data")),
	CONSTRAINT "figure_has_both_svg_and_alt_text" CHECK (("questions"."figure_svg" is null) = ("questions"."figure_alt_text" is null) and "questions"."figure_svg" ~ '<svg[^>]*viewBox=.*</svg>'),
	CONSTRAINT "tracks_has_at_least_one_track" CHECK (cardinality("questions"."tracks") > 0 and is_valid_text_list("questions"."tracks"::text[])),
	CONSTRAINT "outline_code_is_in_the_blueprint_section" CHECK (split_part("questions"."outline_code"::text, '.', 1) = "questions"."blueprint"::text)
);
--> statement-breakpoint
CREATE TABLE "reference_cards" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "reference_card_kind" NOT NULL,
	"title" text NOT NULL,
	"category" text DEFAULT 'General' NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"body" text NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "id_is_lowercase_words_joined_by_hyphens" CHECK ("reference_cards"."id" ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length("reference_cards"."id") <= 100),
	CONSTRAINT "title_category_and_body_are_not_blank" CHECK ("reference_cards"."title" ~ '\S' and "reference_cards"."category" ~ '\S' and "reference_cards"."body" ~ '\S')
);
--> statement-breakpoint
CREATE TABLE "scenarios" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"case_text" text NOT NULL,
	"steps" jsonb NOT NULL,
	"setting" "setting" DEFAULT 'other' NOT NULL,
	"outline_code" "outline_code",
	"is_free" boolean DEFAULT false NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "id_is_lowercase_words_joined_by_hyphens" CHECK ("scenarios"."id" ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length("scenarios"."id") <= 100),
	CONSTRAINT "title_and_case_text_are_not_blank" CHECK ("scenarios"."title" ~ '\S' and "scenarios"."case_text" ~ '\S'),
	CONSTRAINT "steps_have_a_prompt_and_options_with_text_points_and_feedback" CHECK (is_valid_scenario_steps("scenarios"."steps"))
);
--> statement-breakpoint
CREATE TABLE "daily_challenges" (
	"date" date NOT NULL,
	"has_full_access" boolean NOT NULL,
	"question_ids" text[] NOT NULL,
	CONSTRAINT "daily_challenges_date_has_full_access_pk" PRIMARY KEY("date","has_full_access")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"question_version" integer NOT NULL,
	"chosen_index" integer NOT NULL,
	"correct" boolean NOT NULL,
	"session_id" uuid,
	"source" "answer_source" NOT NULL,
	"answered_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "answers_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"question_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "bookmarks_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "exam_sessions" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"track" "track" NOT NULL,
	"length" integer NOT NULL,
	"timed" boolean NOT NULL,
	"filters" jsonb NOT NULL,
	"question_ids" text[] NOT NULL,
	"question_sections" "exam_section"[] NOT NULL,
	"flags" text[] NOT NULL,
	"crossed_out_options" jsonb NOT NULL,
	"current_index" integer NOT NULL,
	"status" "exam_status" NOT NULL,
	"score_pct" double precision,
	"started_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"submitted_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "exam_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "flashcard_reviews" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"flashcard_id" text NOT NULL,
	"last_rating" "flashcard_rating" NOT NULL,
	"reviewed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "flashcard_reviews_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"code" text NOT NULL,
	"earned_at" timestamp with time zone NOT NULL,
	CONSTRAINT "milestones_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"text" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "notes_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "question_reports" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"question_version" integer NOT NULL,
	"reason" "report_reason" NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "question_reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "scenario_attempts" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"scenario_id" text NOT NULL,
	"choices" integer[] NOT NULL,
	"points" integer NOT NULL,
	"completed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "scenario_attempts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"current" integer NOT NULL,
	"longest" integer NOT NULL,
	"last_active_date" date NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "streaks_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_auth_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcards" ADD CONSTRAINT "module_id_is_the_id_of_a_module" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "module_id_is_the_id_of_a_module" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "reference_card_id_is_the_id_of_a_reference_card" FOREIGN KEY ("reference_card_id") REFERENCES "public"."reference_cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_sessions" ADD CONSTRAINT "exam_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcard_reviews" ADD CONSTRAINT "flashcard_reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenario_attempts" ADD CONSTRAINT "scenario_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "answers_user_id_revision_index" ON "answers" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "bookmarks_user_id_revision_index" ON "bookmarks" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "exam_sessions_user_id_revision_index" ON "exam_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "flashcard_reviews_user_id_revision_index" ON "flashcard_reviews" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "milestones_user_id_revision_index" ON "milestones" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "notes_user_id_revision_index" ON "notes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "question_reports_user_id_revision_index" ON "question_reports" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "scenario_attempts_user_id_revision_index" ON "scenario_attempts" USING btree ("user_id","revision");