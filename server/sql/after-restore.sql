-- Run once after restoring and migrating a backup, before any server starts.
--
-- Phones hold cursors that are ahead of the restored counters, so they would skip new rows. Both
-- counters move to the number of seconds since 2026, which is ahead of every cursor issued, also
-- after an earlier restore of the same backup.
BEGIN;

UPDATE users
SET sync_revision = greatest(sync_revision, extract(epoch FROM now() - timestamptz '2026-01-01Z'));

UPDATE content_versions
SET version = greatest(version, extract(epoch FROM now() - timestamptz '2026-01-01Z'));

-- The backup lacks what phones pushed since. A phone that sees a new value pushes everything again.
UPDATE profiles SET restored_at = now();

-- The backup holds sessions and links that may have been revoked or used since.
DELETE FROM auth_sessions;
DELETE FROM magic_links;

COMMIT;
