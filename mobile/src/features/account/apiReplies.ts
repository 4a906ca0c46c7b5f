import type { Session } from './ownership';

export interface ApiResult<Reply> {
  data?: Reply;
  error?: unknown;
  response: Response;
}

/** `code` is the server's error code, `offline` without a reply, or `unknown` for a reply without one. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly retryAfterSec = 0,
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createAuthorization({ token }: Pick<Session, 'token'>): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Returns the body of a successful reply, and throws ApiError otherwise. */
export async function readReply<Reply>(request: Promise<ApiResult<Reply>>): Promise<Reply> {
  const { data, error, response } = await request.catch(() => {
    throw new ApiError('offline');
  });
  if (response.ok) return data as Reply;
  const code =
    typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : 'unknown';
  throw new ApiError(code, response.status, Number(response.headers.get('Retry-After')) || 0);
}
