import { writeFile } from 'node:fs/promises';

import { createTwoBedroomFlat } from '@/domain/templates';

import { test, TestAccount } from '../support/fixtures';
import { printHtml } from '../support/pdf';
import { takeOutboxFile } from '../support/previewOutbox';
import { observeRenderers, SceneView } from '../support/scene';
import { captureAllSizes } from '../support/screenshots';

const PLAN_NAME = 'Maple Street <"2"> 🏠 شقة العائلة';

test('exported files', async ({ phone, browser }) => {
  const account = await TestAccount.create({ tier: 'starter' });
  await account.createPlan(PLAN_NAME, createTwoBedroomFlat());
  await observeRenderers(phone.page);
  await phone.signIn(account);
  await phone.openPlan(PLAN_NAME);
  await new SceneView(phone).open();
  await phone.getButton('Share').tap();

  await phone.getButton('PNG of this 3D view').tap();
  await writeFile('screenshots/export-3d.png', (await takeOutboxFile(phone, 'shareFile')).content);
  await phone.getButton('PNG').tap();
  await writeFile('screenshots/export-plan.png', (await takeOutboxFile(phone, 'shareFile')).content);

  await phone.getButton('PDF to scale').tap();
  await captureAllSizes(phone, 'export-paper');
  await phone.getButton(/^A4/).tap();
  const html = (await takeOutboxFile(phone, 'shareFile')).content.toString();
  await writeFile('screenshots/export-plan.pdf', await printHtml(browser, html));
});
