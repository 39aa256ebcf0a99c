-- User-typed text is stored with JSON escapes. NUL and lone surrogates, which text cannot hold, become U+FFFD.
CREATE FUNCTION unescape_user_text(escaped_text text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN ('"' || regexp_replace(
  replace(escaped_text, '\\', '\u005c'), '\\u(0000|d[89a-f][0-9a-f]{2})', '\\ufffd', 'g'
) || '"')::jsonb #>> '{}';
--> statement-breakpoint
CREATE VIEW open_reports AS
SELECT
  report.id AS report_id,
  report.question_id,
  report.reason,
  unescape_user_text(report.comment) AS comment,
  report.created_at,
  report.question_version <> question.version AS is_edited_since,
  question.stem
FROM question_reports AS report
JOIN questions AS question ON question.id = report.question_id
WHERE NOT report.is_resolved
ORDER BY report.created_at DESC;
--> statement-breakpoint
CREATE VIEW question_statistics AS
WITH final_exam_answers AS (
  SELECT DISTINCT ON (answer.user_id, answer.session_id, answer.question_id)
    answer.user_id, answer.id, question_id, question_version, chosen_index, answered_at
  FROM answers AS answer
  JOIN exam_sessions AS exam ON exam.user_id = answer.user_id AND exam.id = answer.session_id
  WHERE answer.source = 'exam' AND exam.status <> 'inProgress'
  ORDER BY answer.user_id, answer.session_id, answer.question_id, answered_at DESC, answer.id DESC
), scored_answers AS (
  SELECT user_id, id, question_id, question_version, chosen_index, answered_at
  FROM answers WHERE source <> 'exam'
  UNION ALL
  SELECT * FROM final_exam_answers
), first_attempts AS (
  SELECT DISTINCT ON (user_id, question_id) question_id, chosen_index
  FROM scored_answers AS answer
  JOIN questions AS question ON question.id = question_id AND question.prompt_version <= question_version
  ORDER BY user_id, question_id, answered_at, answer.id
)
SELECT
  question.id AS question_id,
  question.module_id,
  count(*)::integer AS attempt_count,
  floor(100.0 * count(*) FILTER (WHERE chosen_index = correct_index) / count(*))::integer AS accuracy_percent,
  question.correct_index,
  mode() WITHIN GROUP (ORDER BY chosen_index) AS most_chosen_index,
  (ARRAY[
    count(*) FILTER (WHERE chosen_index = 0), count(*) FILTER (WHERE chosen_index = 1),
    count(*) FILTER (WHERE chosen_index = 2), count(*) FILTER (WHERE chosen_index = 3),
    count(*) FILTER (WHERE chosen_index = 4), count(*) FILTER (WHERE chosen_index = 5)
  ]::integer[])[1:cardinality(question.options)] AS option_counts
FROM questions AS question
JOIN first_attempts ON first_attempts.question_id = question.id
WHERE NOT question.is_retired
GROUP BY question.id
ORDER BY accuracy_percent, attempt_count DESC;
