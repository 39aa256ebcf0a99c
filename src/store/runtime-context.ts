import { createContext, use } from 'react';

import type { ApiClient } from '@/api/client';
import type { AppServices } from '@/services/app-services';

import type { SessionStore } from './session-store';

/** What lives as long as the app, whoever is signed in. */
export interface Runtime {
  services: AppServices;
  publicApi: ApiClient;
  sessionStore: SessionStore;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider.');
  return runtime;
}
