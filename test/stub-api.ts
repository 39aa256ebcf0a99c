import type { ApiConnection } from '@/api/client';
import type { ErrorBody } from '@/api/types';

const API_URL = 'http://api.test';

export interface StubRequest {
  /** The method and the path, such as "GET /sync". */
  route: string;
  query: string;
  body: unknown;
  authorization: string | null;
}

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: ErrorBody['code'],
    readonly message = 'Stubbed error',
  ) {}
}

export function refuseToken(): ErrorResponse {
  return new ErrorResponse(401, 'invalid_token');
}

/** Maps a route to a handler that returns a JSON body or an `ErrorResponse`. */
export type StubHandlers = Record<string, (request: StubRequest) => unknown>;

/** A connection that answers from `handlers`. Any other request fails as a network error does. */
export function createStubConnection(
  handlers: StubHandlers = {},
): ApiConnection & { requests: StubRequest[] } {
  const requests: StubRequest[] = [];

  return {
    apiUrl: API_URL,
    requests,
    async fetch(url, { method, headers, body }) {
      const [path, query = ''] = url.replace(API_URL, '').split('?');
      const request = {
        route: `${method} ${path}`,
        query,
        body: body ? JSON.parse(String(body)) : undefined,
        authorization: new Headers(headers).get('Authorization'),
      };
      requests.push(request);

      const handler = handlers[request.route];
      if (!handler) throw new TypeError('Network request failed');
      const result = await handler(request);
      const status = result instanceof ErrorResponse ? result.status : 200;
      return { status, text: async () => JSON.stringify(result) };
    },
  };
}
