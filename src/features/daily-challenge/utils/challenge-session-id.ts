/**
 * Derives a version 8 UUID from the challenge's identity. Every device records the challenge's
 * answers under it, so its state follows the synced answers, whatever date they were given on.
 */
export function getChallengeSessionId(date: string, hasFullAccess: boolean): string {
  return `${date.replaceAll('-', '')}-0000-8000-8000-00000000000${Number(hasFullAccess)}`;
}
