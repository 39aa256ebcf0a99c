import { createPublicClient } from '@/api/client';
import type { AppServices } from '@/services/app-services';
import type { Runtime } from '@/store/runtime-context';
import { createSessionStore } from '@/store/session-store';

export function createRuntime(services: AppServices): Runtime {
  return {
    services,
    publicApi: createPublicClient(services),
    sessionStore: createSessionStore(services.secureStorage),
  };
}
