import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/Services';

import type { components, paths } from './generated/schema';

export type ApiSchemas = components['schemas'];
export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 20_000;

/** Runs `request` with a signal that aborts after `timeoutMs`. React Native has no `AbortSignal.timeout`. */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await request(controller.signal);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Calls reject when the network fails or the timeout passes; HTTP errors resolve with `error` set. */
export function createApiClient({ network }: Services): ApiClient {
  return createClient<paths>({
    baseUrl: network.apiBaseUrl,
    fetch: (request) => runWithTimeout((signal) => network.fetch(request, { signal })),
  });
}
