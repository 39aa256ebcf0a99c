-- One account with a record of each kind, in the tables of migrations 0000 to 0004.
INSERT INTO users (id, email, sync_revision) VALUES ('00000000-0000-4000-8000-000000000001', 'student@example.com', 1);
INSERT INTO profiles SELECT id, 'canadian', '2027-06-15', 35, '18:30', true, 'America/Toronto', '2027-03-01 15:00Z', '2027-03-02 15:00Z' FROM users;
INSERT INTO entitlements SELECT id, true, 'annual', '2028-03-01 15:00Z' FROM users;
INSERT INTO answers SELECT id, 1, gen_random_uuid(), 'mask-flow', 1, 2, true, NULL, 'practice', now(), current_date FROM users;
INSERT INTO notes SELECT id, 1, gen_random_uuid(), 'mask-flow', 'PaO₂ 🫁', now(), NULL FROM users;
INSERT INTO bookmarks SELECT id, 1, 'mask-flow', now(), now(), NULL FROM users;
INSERT INTO exam_sessions SELECT id, 1, gen_random_uuid(), 'canadian', 1, false, '{}', '{mask-flow}', '{III}', '{mask-flow}', '{}', 0, 'inProgress', NULL, now(), NULL, NULL, now() FROM users;
INSERT INTO scenario_attempts SELECT id, 1, gen_random_uuid(), 'asthma', '{1,0}', 3, now() FROM users;
INSERT INTO flashcard_reviews SELECT id, 1, gen_random_uuid(), 'apgar', 'knew', now() FROM users;
INSERT INTO streaks SELECT id, 1, 1, 4, current_date, now() FROM users;
INSERT INTO milestones SELECT id, 1, 'first-exam', now() FROM users;
INSERT INTO question_reports SELECT id, 1, gen_random_uuid(), 'mask-flow', 1, 'typo', 'A comment', now(), false FROM users;
