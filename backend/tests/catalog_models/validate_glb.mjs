// Runs Khronos's validator on each GLB in a directory and prints the errors and warnings as JSON.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import process from 'node:process';

import validator from 'gltf-validator';

const WARNING_SEVERITY = 1;
const directory = process.argv[2];
const fileNames = await readdir(directory);
const problems = [];
for (const fileName of fileNames) {
  const bytes = new Uint8Array(await readFile(join(directory, fileName)));
  const { issues } = await validator.validateBytes(bytes);
  const messages = issues.messages.filter(({ severity }) => severity <= WARNING_SEVERITY);
  problems.push(...messages.map(({ code }) => `${fileName}: ${code}`));
}
process.stdout.write(`${JSON.stringify({ fileCount: fileNames.length, problems })}\n`);
