import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const BACKEND_DIRECTORY = resolve(__dirname, '../../../backend');
const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/roomwright_dev';
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the dev API on `port`, with an emptied database that is named after the port. */
export async function startDevServer(port: number): Promise<DevServer> {
  const url = `http://127.0.0.1:${port}`;
  if (await isHealthy(url)) throw new Error(`Another server is running at ${url}; choose another --port`);
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/roomwright_simulation_${port}`;

  const child = spawn('.venv/bin/python', ['-m', 'dev', '--port', String(port), '--reset-database'], {
    cwd: BACKEND_DIRECTORY,
    // The database is disposable, so a commit need not wait for the disk.
    env: { ...process.env, DATABASE_URL: databaseUrl.toString(), PGOPTIONS: '-c synchronous_commit=off' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  createInterface(child.stderr).on('line', (line) => {
    if (!line.startsWith('INFO:')) console.error(line);
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadlineMs)
      throw new Error(`The API did not start at ${url}`);
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
