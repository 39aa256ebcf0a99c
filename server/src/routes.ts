import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { contentRoutes } from './features/content/routes.ts';
import { dailyChallengeRoutes } from './features/daily-challenge/routes.ts';
import { entitlementRoutes } from './features/entitlement/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { magicLinkRoutes } from './features/magic-link/routes.ts';
import { profileRoutes } from './features/profile/routes.ts';
import { syncRoutes } from './features/sync/routes.ts';

export const routes = [
  ...authRoutes,
  ...magicLinkRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...contentRoutes,
  ...dailyChallengeRoutes,
  ...syncRoutes,
  ...entitlementRoutes,
  ...healthRoutes,
];
