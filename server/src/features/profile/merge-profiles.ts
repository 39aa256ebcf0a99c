import { type FieldName, fieldNameSchema, type ProfileUpdate } from './schemas.ts';

function getFieldTimestamp(profile: ProfileUpdate, field: FieldName): string {
  return profile.fieldTimestamps[field] ?? profile.updatedAt;
}

function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/**
 * Takes each field from the copy that edited it last. On a tie the later `updatedAt` wins, so that a
 * client can ignore `fieldTimestamps` and send it back unchanged. `stored` wins a tie of both.
 */
export function mergeProfiles(stored: ProfileUpdate, update: ProfileUpdate): ProfileUpdate {
  const profileOrder = compareTimestamps(update.updatedAt, stored.updatedAt);
  let merged = profileOrder > 0 ? update : stored;

  for (const field of fieldNameSchema.options) {
    const fieldOrder = compareTimestamps(
      getFieldTimestamp(update, field),
      getFieldTimestamp(stored, field),
    );
    const source = (fieldOrder || profileOrder) > 0 ? update : stored;
    merged = {
      ...merged,
      [field]: source[field],
      fieldTimestamps: { ...merged.fieldTimestamps, [field]: getFieldTimestamp(source, field) },
    };
  }
  return merged;
}
