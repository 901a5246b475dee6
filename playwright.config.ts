import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  usesRunningServers,
} from './e2e/support/environment';
import { OFFLINE_EXPO_ENVIRONMENT } from './scripts/expoEnvironment';

const MAX_WORKER_COUNT = 3;
// The tests use the real renderer, at the lowest quality that serves their purpose.
const RENDER_ENVIRONMENT =
  process.env.npm_lifecycle_event === 'screenshots'
    ? { RENDER_WIDTH_PX: '780', RENDER_SAMPLE_COUNT: '4' }
    : { RENDER_WIDTH_PX: '256', RENDER_SAMPLE_COUNT: '1' };

// The headless shell has no browser UI to load, so it runs the tests faster.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium').toString().trim();

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      env: { ...process.env, FONTCONFIG_FILE: resolve('e2e/support/fonts.conf') },
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 }, timeout: 600_000 },
  ],
  webServer: usesRunningServers
    ? []
    : [
        {
          cwd: 'backend',
          command: `poetry run python -m dev --port ${API_PORT} --reset-database`,
          url: `${API_URL}/health`,
          env: { DATABASE_URL, ...RENDER_ENVIRONMENT },
          timeout: 300_000,
        },
        {
          cwd: 'frontend/dev',
          command: `npx expo export --platform web && npx serve dist --single --no-clipboard --no-request-logging --listen tcp://localhost:${APP_PORT}`,
          url: APP_URL,
          env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
          timeout: 600_000,
        },
      ],
});
