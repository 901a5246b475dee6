export const APP_PORT = 8181;
export const API_PORT = 8100;

/** With `E2E_APP_URL` and `E2E_API_URL` set, the tests use a running `npm run dev` and start nothing. */
export const usesRunningServers = process.env.E2E_APP_URL !== undefined;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432/roomwright_dev');
  if (!usesRunningServers) url.pathname = '/roomwright_e2e';
  return url.toString();
}

export const DATABASE_URL = getDatabaseUrl();
