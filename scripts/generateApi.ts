// Writes backend/openapi.json from the server's code, and the app's API types and limits from that file.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'backend/openapi.json';
const TYPES_PATH = 'frontend/types/api.generated.ts';
const LIMITS_PATH = 'frontend/types/limits.generated.ts';

const openApiText = execFileSync('poetry', ['-C', 'backend', 'run', 'roomwright', 'export-openapi'], {
  encoding: 'utf8',
});
writeFileSync(OPENAPI_PATH, openApiText);

execFileSync('npx', ['openapi-typescript', OPENAPI_PATH, '--output', TYPES_PATH], { stdio: 'inherit' });

const limits: unknown = JSON.parse(openApiText).info['x-limits'];
writeFileSync(
  LIMITS_PATH,
  `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n` +
    `export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
