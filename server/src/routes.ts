import { authRoutes } from './features/auth/routes.ts';
import { contentRoutes } from './features/content/routes.ts';
import { dailyChallengeRoutes } from './features/daily-challenge/routes.ts';
import { entitlementRoutes } from './features/entitlement/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { profileRoutes } from './features/profile/routes.ts';
import { syncRoutes } from './features/sync/routes.ts';

export const routes = [
  ...authRoutes,
  ...profileRoutes,
  ...contentRoutes,
  ...dailyChallengeRoutes,
  ...syncRoutes,
  ...entitlementRoutes,
  ...healthRoutes,
];
