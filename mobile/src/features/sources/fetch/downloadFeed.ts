import { runWithTimeout } from '@/lib/api/client';
import type { Network } from '@/services/network';

import type { SourceErrorCode, Validators } from '../types';
import { SourceError } from './sourceError';

const MAX_FEED_BYTES = 20_000_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

type HttpValidators = Omit<Validators, 'requestKey'>;

function getStatusErrorCode(httpStatus: number): SourceErrorCode {
  if (httpStatus === 401 || httpStatus === 403) return 'access_denied';
  return httpStatus === 404 || httpStatus === 410 ? 'not_found' : 'server_error';
}

/** Moves a user name and password from the URL to a header, because `fetch` does not send them. */
function buildRequest(calendarUrl: string, validators?: HttpValidators) {
  const url = new URL(calendarUrl);
  const headers: Record<string, string> = { Accept: 'text/calendar, */*;q=0.8' };
  if (validators?.etag) headers['If-None-Match'] = validators.etag;
  if (validators?.lastModified) headers['If-Modified-Since'] = validators.lastModified;
  if (url.username) {
    // `unescape` yields one character per percent-encoded byte, which is the input that `btoa` expects.
    headers.Authorization = `Basic ${btoa(unescape(`${url.username}:${url.password}`))}`;
    url.username = '';
    url.password = '';
  }
  return { url: url.href, headers };
}

/**
 * Counts the bytes as well, because Content-Length is absent or too small for a compressed body.
 * Expo replaces React Native's global `fetch` with one that has a response stream.
 */
async function readBody({ body, headers }: Response): Promise<Uint8Array> {
  if (!body) return new Uint8Array();
  const declaredByteCount = Number(headers.get('Content-Length'));
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    if (byteCount > MAX_FEED_BYTES || declaredByteCount > MAX_FEED_BYTES) {
      void reader.cancel();
      throw new SourceError('too_large');
    }
    chunks.push(result.value);
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns null if the feed still matches `validators`. */
export function downloadFeed(
  network: Pick<Network, 'fetch'>,
  calendarUrl: string,
  validators?: HttpValidators,
): Promise<{ bytes: Uint8Array; validators: HttpValidators } | null> {
  return runWithTimeout(async (signal) => {
    try {
      const { url, headers } = buildRequest(calendarUrl, validators);
      const response = await network.fetch(url, { headers, signal, credentials: 'omit' });
      if (response.status === 304 && validators) return null;
      if (!response.ok) throw new SourceError(getStatusErrorCode(response.status));
      return {
        bytes: await readBody(response),
        validators: {
          etag: response.headers.get('ETag'),
          lastModified: response.headers.get('Last-Modified'),
        },
      };
    } catch (error) {
      throw signal.aborted ? new SourceError('timeout') : error;
    }
  }, DOWNLOAD_TIMEOUT_MS);
}
