-- Functions behind the CHECK constraints of the content tables. None returns NULL, which a CHECK accepts.
CREATE FUNCTION is_valid_text_list(items text[]) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN coalesce(array_ndims(items), 1) = 1
  AND coalesce(array_lower(items, 1), 1) = 1
  AND NOT EXISTS (SELECT FROM unnest(items) AS item WHERE item IS NULL OR item !~ '\S');
--> statement-breakpoint
CREATE FUNCTION is_json_text(value jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN coalesce(jsonb_typeof(value) = 'string' AND value #>> '{}' ~ '\S', false);
--> statement-breakpoint
CREATE FUNCTION is_valid_clinical_data(data jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_typeof(data) = 'array' THEN NOT EXISTS (
  SELECT FROM jsonb_array_elements(data) AS datum
  WHERE NOT (is_json_text(datum -> 'label') AND is_json_text(datum -> 'value'))
) ELSE false END;
--> statement-breakpoint
CREATE FUNCTION is_valid_vital_signs(signs jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_typeof(signs) = 'object' THEN NOT EXISTS (
  SELECT FROM jsonb_each(signs)
  WHERE NOT (key IN ('heartRate', 'respiratoryRate', 'spo2Percent') AND jsonb_typeof(value) = 'number')
    AND NOT (key = 'bloodPressure' AND is_json_text(value))
) ELSE signs IS NULL END;
--> statement-breakpoint
CREATE FUNCTION is_valid_scenario_options(options jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_typeof(options) = 'array' THEN
  jsonb_array_length(options) BETWEEN 2 AND 6
  AND options @? '$[*] ? (@.points > 0)'
  AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(options) AS option
    WHERE (
      is_json_text(option -> 'text')
      AND is_json_text(option -> 'feedback')
      AND option -> 'points' IN ('-2', '-1', '0', '1', '2')
      AND (NOT option ? 'caseUpdate' OR is_json_text(option -> 'caseUpdate'))
    ) IS NOT TRUE
  )
ELSE false END;
--> statement-breakpoint
CREATE FUNCTION is_valid_scenario_steps(steps jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_typeof(steps) = 'array' THEN
  jsonb_array_length(steps) BETWEEN 1 AND 50
  AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(steps) AS step
    WHERE NOT (
      is_json_text(step -> 'prompt')
      AND is_valid_vital_signs(step -> 'vitalSigns')
      AND is_valid_scenario_options(step -> 'options')
    )
  )
ELSE false END;
