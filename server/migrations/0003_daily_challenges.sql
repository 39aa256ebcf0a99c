CREATE TABLE "daily_challenges" (
	"date" date NOT NULL,
	"has_full_access" boolean NOT NULL,
	"question_ids" text[] NOT NULL,
	CONSTRAINT "daily_challenges_date_has_full_access_pk" PRIMARY KEY("date","has_full_access")
);
