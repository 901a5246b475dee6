import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';

const OUTBOX_DIRECTORY = 'backend/dev/outbox';

async function findResetLink(email: string): Promise<string | undefined> {
  const fileNames = await readdir(OUTBOX_DIRECTORY).catch(() => []);
  const mails = await Promise.all(
    fileNames.sort().map((name) => readFile(join(OUTBOX_DIRECTORY, name), 'utf8')),
  );
  return mails
    .filter((mail) => mail.startsWith(`To: ${email}\n`))
    .at(-1)
    ?.match(/^http\S+$/m)?.[0];
}

/** Returns the link in the latest mail that the dev API wrote for `email`. */
export async function waitForResetLink(email: string): Promise<string> {
  await expect.poll(() => findResetLink(email)).toBeDefined();
  return (await findResetLink(email))!;
}
