import { MS_PER_DAY } from '@/lib/dates';
import type { CachedEntitlement } from '@/store/account-context';

const OFFLINE_CACHE_LIFETIME_MS = 7 * MS_PER_DAY;

/** `unverified` is a paid status whose cache has run out: the student must connect, not pay. */
export type AccessLevel = 'free' | 'full' | 'unverified';

export function getAccessLevel(entitlement: CachedEntitlement | null, now: Date): AccessLevel {
  if (!entitlement?.active) return 'free';

  const cacheExpiryMs = Date.parse(entitlement.lastCheckedAt) + OFFLINE_CACHE_LIFETIME_MS;
  const planExpiryMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
  return now.getTime() < Math.min(cacheExpiryMs, planExpiryMs) ? 'full' : 'unverified';
}
