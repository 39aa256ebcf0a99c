import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './api-error';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const CONTENT_REQUEST_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

export interface ApiConnection {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'text'>>;
}

/** Sends `request` without consuming it. The timeout covers the response body too. */
export async function sendRequest({ fetch }: ApiConnection, request: Request): Promise<Response> {
  const { url, method, headers } = request;
  const body = (await request.clone().text()) || undefined;
  const timeoutMs = url.includes('/content?') ? CONTENT_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);

  try {
    const response = await fetch(url, { method, headers, body, signal: controller.signal });
    return new Response((await response.text()) || null, { status: response.status });
  } catch (error) {
    throw new ApiError('unreachable', `${method} ${url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** A client for the operations that need no access token. */
export function createPublicClient(connection: ApiConnection): ApiClient {
  return createClient<paths>({
    baseUrl: connection.apiUrl,
    fetch: (request) => sendRequest(connection, request),
  });
}
