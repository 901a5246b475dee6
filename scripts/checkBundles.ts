// Builds the production iOS and Android bundles, and fails if one holds a module from dev/, bench/ or a test.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const PLATFORMS = ['ios', 'android'];
const ENTRY_MODULE = /frontend\/index\.ts$/;
const FORBIDDEN_MODULE = /frontend\/(dev|bench)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
  cwd: 'frontend',
  env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const directory = join('frontend/dist/_expo/static/js', platform);
  const modulePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);

  if (!modulePaths.some((path) => ENTRY_MODULE.test(path))) {
    throw new Error(
      `The ${platform} source map does not list frontend/index.ts, so its paths cannot be checked.`,
    );
  }
  const forbiddenPaths = modulePaths.filter((path) => FORBIDDEN_MODULE.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development modules:\n${forbiddenPaths.join('\n')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
