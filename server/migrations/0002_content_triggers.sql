INSERT INTO content_versions (version) VALUES (0);
--> statement-breakpoint
-- Runs once a statement, before any row is locked. Incrementing once a row deadlocks two editors.
CREATE FUNCTION increment_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE content_versions SET version = version + 1;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION stamp_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    IF NEW.id <> OLD.id THEN
      RAISE EXCEPTION 'The id of %/% cannot change, because answers refer to it.', TG_TABLE_NAME, OLD.id;
    END IF;
    NEW.version := OLD.version;
    IF NEW IS NOT DISTINCT FROM OLD THEN
      RETURN NEW;
    END IF;
  END IF;
  NEW.version := (SELECT version FROM content_versions);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE FUNCTION refuse_content_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of % cannot be deleted. Set is_retired to true instead.', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['modules', 'questions', 'scenarios', 'flashcards', 'reference_cards'] LOOP
    EXECUTE format('CREATE TRIGGER increment_content_version BEFORE INSERT OR UPDATE ON %I
      FOR EACH STATEMENT EXECUTE FUNCTION increment_content_version()', table_name);
    EXECUTE format('CREATE TRIGGER stamp_content_version BEFORE INSERT OR UPDATE ON %I
      FOR EACH ROW EXECUTE FUNCTION stamp_content_version()', table_name);
    EXECUTE format('CREATE TRIGGER refuse_content_deletion BEFORE DELETE OR TRUNCATE ON %I
      FOR EACH STATEMENT EXECUTE FUNCTION refuse_content_deletion()', table_name);
  END LOOP;
END $$;
--> statement-breakpoint
-- A recorded choice stays meaningful until one of these columns changes.
CREATE FUNCTION stamp_prompt_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (NEW.stem, NEW.clinical_data, NEW.figure_svg, NEW.options, NEW.correct_index)
    IS DISTINCT FROM (OLD.stem, OLD.clinical_data, OLD.figure_svg, OLD.options, OLD.correct_index)
  THEN
    NEW.prompt_version := (SELECT version FROM content_versions);
  ELSE
    NEW.prompt_version := OLD.prompt_version;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_prompt_version BEFORE INSERT OR UPDATE ON questions
FOR EACH ROW EXECUTE FUNCTION stamp_prompt_version();
