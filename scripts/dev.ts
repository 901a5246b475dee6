// Starts the dev API, which runs the job workers, and the app's bundler, and stops both when either exits.
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const API_PORT = 8000;
const APP_PORT = 8081;

// `--host ADDRESS` serves a phone on the local network. The default is loopback.
// `--processors canned` or `--processors failing` replaces the AI processors with stand-ins.
const { host, processors } = parseArgs({
  options: { host: { type: 'string' }, processors: { type: 'string', default: 'real' } },
}).values;
const apiUrl = `http://${host ?? 'localhost'}:${API_PORT}`;

console.log(`Browser preview: http://localhost:${APP_PORT}\nAPI: ${apiUrl}`);
if (host) console.log(`Phone: exp://${host}:${APP_PORT}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      prefixColor: 'blue',
      cwd: 'backend',
      command: `poetry run python -m dev --reload --host ${host ?? '127.0.0.1'} --port ${API_PORT} --processors ${processors}`,
    },
    {
      name: 'app',
      prefixColor: 'green',
      cwd: 'frontend/dev',
      command: `npx expo start --go --port ${APP_PORT} ${host ? '--lan' : '--localhost'}`,
      env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
