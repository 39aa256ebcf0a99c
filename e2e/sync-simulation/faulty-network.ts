import type { ApiConnection } from '@/api/client';

import type { FaultInjector } from './fault-injector';
import { getApiUrl } from '../support/scratch-server';

/** `runConcurrentOperations` is called while each request and each response is in transit. */
export function createFaultyNetwork(
  { drawFault }: FaultInjector,
  runConcurrentOperations: () => Promise<void>,
) {
  /** Each entry sends one earlier push again. */
  const pushReplays: (() => Promise<unknown>)[] = [];
  /** A token never expires before its first use. */
  const usedTokens = new Set<string>();

  const connection: ApiConnection = {
    apiUrl: getApiUrl(),
    async fetch(url, { method, body, ...init }) {
      const headers = new Headers(init.headers);
      const token = headers.get('Authorization');
      if (token && usedTokens.has(token) && drawFault('expiredToken'))
        headers.delete('Authorization');
      if (token) usedTokens.add(token);

      async function deliverRequest() {
        const response = await fetch(url, { method, headers, body });
        const text = await response.text();
        return { status: response.status, text: async () => text };
      }
      if (token && method !== 'GET') pushReplays.push(deliverRequest);

      await runConcurrentOperations();
      if (drawFault('lostRequest')) throw new TypeError('The request was lost.');
      const response = await deliverRequest();
      await runConcurrentOperations();
      if (drawFault('lostResponse')) throw new TypeError('The response was lost.');
      return response;
    },
  };

  return { connection, pushReplays };
}
