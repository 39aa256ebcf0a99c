COMMENT ON TABLE modules IS 'Study modules.';
COMMENT ON COLUMN modules.id IS 'Lowercase words joined by hyphens, such as cannula-flow. It can never change.';
COMMENT ON COLUMN modules.is_retired IS 'True hides it from students. Use this in place of deleting.';
COMMENT ON COLUMN modules.version IS 'Set automatically. Leave it as it is.';
COMMENT ON COLUMN modules.name IS 'The name in the Study list.';
COMMENT ON COLUMN modules.sort_order IS 'Lower numbers come first in the Study list.';
--> statement-breakpoint
COMMENT ON TABLE questions IS 'The question bank.';
COMMENT ON COLUMN questions.id IS 'Lowercase words joined by hyphens, such as cannula-flow. It can never change.';
COMMENT ON COLUMN questions.is_retired IS 'True hides it from students. Use this in place of deleting.';
COMMENT ON COLUMN questions.version IS 'Set automatically. Leave it as it is.';
COMMENT ON COLUMN questions.prompt_version IS 'Set automatically. Leave it as it is.';
COMMENT ON COLUMN questions.module_id IS 'The module that it belongs to.';
COMMENT ON COLUMN questions.stem IS 'The case, a blank line, then the question itself. Plain text.';
COMMENT ON COLUMN questions.options IS '4 to 6 options in the order shown: {"First","Second","Third","Fourth"}';
COMMENT ON COLUMN questions.correct_index IS 'The correct option, counted from 0: A is 0, B is 1, C is 2.';
COMMENT ON COLUMN questions.option_explanations IS 'One for each option, in the same order and format, or {} for none.';
COMMENT ON COLUMN questions.rationale IS 'Why the correct option is correct. Shown after answering.';
COMMENT ON COLUMN questions.clinical_data IS 'A table of values, or [] for none: [{"label":"pH","value":"7.28"}]';
COMMENT ON COLUMN questions.figure_svg IS 'An SVG drawing with a viewBox, or NULL.';
COMMENT ON COLUMN questions.figure_alt_text IS 'Describes the figure for screen readers. NULL if there is no figure.';
COMMENT ON COLUMN questions.difficulty IS 'Students see examReady as Exam-level and mastery as beyond exam level.';
COMMENT ON COLUMN questions.cognitive_level IS 'What the question asks the student to do.';
COMMENT ON COLUMN questions.setting IS 'Where the case takes place.';
COMMENT ON COLUMN questions.blueprint IS 'I patient data, II devices, III interventions, DCJ clinical judgment.';
COMMENT ON COLUMN questions.outline_code IS 'A topic within the blueprint section, or NULL. Students do not see it.';
COMMENT ON COLUMN questions.tracks IS 'The exams that it suits, one or more of {usMultipleChoice,usCombined,canadian}';
COMMENT ON COLUMN questions.is_free IS 'True opens it to free accounts.';
COMMENT ON COLUMN questions.guideline IS 'The guideline that the key rests on, or NULL. Students do not see it.';
COMMENT ON COLUMN questions.reference_card_id IS 'The library card linked from the rationale, or NULL.';
--> statement-breakpoint
COMMENT ON TABLE scenarios IS 'Clinical judgment scenarios.';
COMMENT ON COLUMN scenarios.id IS 'Lowercase words joined by hyphens, such as cannula-flow. It can never change.';
COMMENT ON COLUMN scenarios.is_retired IS 'True hides it from students. Use this in place of deleting.';
COMMENT ON COLUMN scenarios.version IS 'Set automatically. Leave it as it is.';
COMMENT ON COLUMN scenarios.title IS 'The name in the Scenarios list.';
COMMENT ON COLUMN scenarios.case_text IS 'The case as it opens. Plain text.';
COMMENT ON COLUMN scenarios.steps IS 'A JSON list of steps, each with a prompt and 2 to 6 options that have text, points (-2 to 2) and feedback.';
COMMENT ON COLUMN scenarios.setting IS 'Where the case takes place.';
COMMENT ON COLUMN scenarios.outline_code IS 'A topic of the exam outline, or NULL. Students do not see it.';
COMMENT ON COLUMN scenarios.is_free IS 'True opens it to free accounts.';
--> statement-breakpoint
COMMENT ON TABLE flashcards IS 'Flashcards, one deck for each module.';
COMMENT ON COLUMN flashcards.id IS 'Lowercase words joined by hyphens, such as cannula-flow. It can never change.';
COMMENT ON COLUMN flashcards.is_retired IS 'True hides it from students. Use this in place of deleting.';
COMMENT ON COLUMN flashcards.version IS 'Set automatically. Leave it as it is.';
COMMENT ON COLUMN flashcards.module_id IS 'The module that it belongs to.';
COMMENT ON COLUMN flashcards.front IS 'The prompt. Plain text.';
COMMENT ON COLUMN flashcards.back IS 'The answer. Plain text.';
--> statement-breakpoint
COMMENT ON TABLE reference_cards IS 'Library cards and exam tips.';
COMMENT ON COLUMN reference_cards.id IS 'Lowercase words joined by hyphens, such as cannula-flow. It can never change.';
COMMENT ON COLUMN reference_cards.is_retired IS 'True hides it from students. Use this in place of deleting.';
COMMENT ON COLUMN reference_cards.version IS 'Set automatically. Leave it as it is.';
COMMENT ON COLUMN reference_cards.kind IS 'library for the Library, tip for Tips.';
COMMENT ON COLUMN reference_cards.title IS 'The name in the list.';
COMMENT ON COLUMN reference_cards.category IS 'Cards with the same category are listed together.';
COMMENT ON COLUMN reference_cards.summary IS 'One sentence under the title.';
COMMENT ON COLUMN reference_cards.body IS 'Markdown, without images.';
--> statement-breakpoint
COMMENT ON TABLE entitlements IS 'Paid access, at most one row for each user.';
COMMENT ON COLUMN entitlements.user_id IS 'The id of the row in users.';
COMMENT ON COLUMN entitlements.active IS 'False ends access.';
COMMENT ON COLUMN entitlements.plan IS 'The plan that Profile shows, or NULL.';
COMMENT ON COLUMN entitlements.expires_at IS 'When access ends, or NULL for never.';
--> statement-breakpoint
COMMENT ON TABLE question_reports IS 'Problems that students reported. Read them in open_reports.';
COMMENT ON COLUMN question_reports.is_resolved IS 'True removes it from open_reports.';
--> statement-breakpoint
COMMENT ON VIEW open_reports IS 'Unresolved reports from students, newest first.';
COMMENT ON COLUMN open_reports.is_edited_since IS 'True if the question has changed since the student saw it.';
--> statement-breakpoint
COMMENT ON VIEW question_statistics IS 'First scored attempts at the current version of each question, lowest accuracy first.';
COMMENT ON COLUMN question_statistics.attempt_count IS 'How many students have answered this version.';
COMMENT ON COLUMN question_statistics.most_chosen_index IS 'Counted from 0. If it differs from correct_index, check the key.';
COMMENT ON COLUMN question_statistics.option_counts IS 'How many students chose each option, in option order.';
