import which from 'which';

export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8101';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/kadran');
databaseUrl.pathname += '_e2e';

/** A database of its own on the server that DATABASE_URL names. */
export const TEST_DATABASE_URL = databaseUrl.href;

export function getChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('No chromium on PATH. Install Chromium or set CHROMIUM_PATH.');
  return path;
}
