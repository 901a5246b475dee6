import type { BillingStatus } from '@/types/billing';

import { Catalog } from '../support/catalog';
import { Editor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';
import { printHtml, readPdf } from '../support/pdf';
import { prepareImport } from '../support/photo';
import { createPlanPhoto, MARKED_WALL } from '../support/planPhoto';
import { takeOutboxFile } from '../support/previewOutbox';
import { observeRenderers, SceneView } from '../support/scene';
import { Studio } from '../support/studio';

const PLAN_NAME = 'Hart residence';
const SOFA_NAME = 'Arden 3-seat sofa';
const JOB_TIMEOUT = { timeout: 90_000 };
/** A blank picture of an export's size compresses to a few kilobytes. */
const MIN_PICTURE_BYTE_COUNT = 30_000;

test('a professional imports a client’s plan, mends it, works offline, exports and renders it', async ({
  phone,
  browser,
}) => {
  test.slow();
  const account = await TestAccount.create({ tier: 'professional' });
  const photo = await createPlanPhoto(phone);
  const editor = new Editor(phone);
  const sheet = new EditorSheet(phone);
  const tracingImage = phone.page.getByTestId('tracing-image');
  const getPhotoWidthCm = async (): Promise<number> => {
    const { scale } = await editor.getTransform();
    return ((await tracingImage.boundingBox())?.width ?? 0) / scale;
  };
  await observeRenderers(phone.page);
  await phone.signIn(account);

  const planId = await test.step('a photo becomes a plan, across a restart', async () => {
    await phone.getButton('Import a floor plan photo').tap();
    await prepareImport(phone, photo, MARKED_WALL.lengthCm);
    await phone.getButton('Create plan').tap();
    await expect(phone.page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();
    await phone.page.goto('/');
    await phone.getButton(/^Your plan is ready/).tap(JOB_TIMEOUT);
    await editor.waitUntilSynced();

    const [{ id }] = await account.listPlans();
    const { rooms, openings } = await account.getPlanContent(id);
    expect(rooms).toHaveLength(3);
    expect(new Set(openings.map(({ type }) => type))).toEqual(new Set(['door', 'window']));
    return id;
  });

  await test.step('correct the scale, which the photo follows through undo', async () => {
    await expect(tracingImage).toBeVisible();
    const photoWidthCm = await getPhotoWidthCm();
    await editor.tapLabel('5.04 m');
    await sheet.tap('Rescale the plan from this wall');
    await editor.typeOnKeypad('756');
    await expect(editor.getLabels('7.56 m').first()).toBeVisible();
    expect((await getPhotoWidthCm()) / photoWidthCm).toBeCloseTo(1.5, 1);
    await phone.getButton('Undo').tap();
    await expect(editor.getLabels('5.04 m').first()).toBeVisible();
    expect((await getPhotoWidthCm()) / photoWidthCm).toBeCloseTo(1, 2);
  });

  await test.step('name the plan and furnish it', async () => {
    const catalog = new Catalog(phone);
    await phone.getButton('More').tap();
    await sheet.tap('Rename');
    await phone.getField('Plan name').fill(PLAN_NAME);
    await phone.getButton('Save').tap();
    await sheet.tap('Close');
    await phone.getButton('Catalogue').tap();
    await catalog.search(SOFA_NAME);
    await catalog.getCard(SOFA_NAME).tap();
    await sheet.tap('Close');
    await editor.waitUntilSynced();
    await phone.getButton('Back').tap();
    await phone.page.getByRole('tab', { name: 'Account' }).tap();
    await expect(phone.getText('Ready for offline use')).toBeVisible(JOB_TIMEOUT);
  });

  await test.step('on site, restart offline and type a measured length', async () => {
    await phone.setServerReachable(false);
    await phone.page.goto('/');
    await phone.openPlan(PLAN_NAME);
    await phone.setAirplaneMode(true);
    await expect(tracingImage).toBeVisible();
    await phone.getButton('Hide the photo').tap();
    await expect(tracingImage).toBeHidden();
    await editor.tapLabel('5.04 m');
    await editor.typeOnKeypad('510');
    await expect(phone.page.getByTestId('sync-badge').filter({ visible: true })).toContainText('Pending');
  });

  await test.step('export a vector PDF and both pictures offline, with no footer', async () => {
    await new SceneView(phone).open();
    await phone.getButton('Share').tap();
    await phone.getButton('PDF to scale').tap();
    await phone.getButton(/^A3/).tap();
    const html = (await takeOutboxFile(phone, 'shareFile')).content.toString();
    const { pages } = await readPdf(await printHtml(browser, html));
    expect(pages.map(({ imageCount }) => imageCount)).toEqual([0, 0]);
    expect(pages[0].text).toContain('5.10 m');
    expect(pages[0].text).not.toContain('commercial use');
    expect(pages[1].text).toContain(SOFA_NAME);

    for (const [buttonName, fileName] of [
      ['PNG', `${PLAN_NAME}.png`],
      ['PNG of this 3D view', `${PLAN_NAME} 3D.png`],
    ]) {
      await phone.getButton(buttonName).tap();
      const { name, content } = await takeOutboxFile(phone, 'shareFile');
      expect([name, content.subarray(1, 4).toString()]).toEqual([fileName, 'PNG']);
      expect(content.length).toBeGreaterThan(MIN_PICTURE_BYTE_COUNT);
    }
    await phone.getButton('Close').tap();
  });

  await test.step('back online, the plan syncs and is rendered', async () => {
    const studio = new Studio(phone, account, planId);
    await phone.setAirplaneMode(false);
    await editor.waitUntilSynced();
    await phone.getButton('Render').tap();
    await studio.waitForViewfinder();
    await phone.getButton('Next').tap();
    await studio.getChoice('Coastal').tap();
    await phone.getButton('Generate').tap();
    await studio.waitForPicture(1);
  });

  expect(await account.listPlans()).toMatchObject([{ id: planId, name: PLAN_NAME }]);
  expect((await account.request<BillingStatus>('GET', '/billing/status')).credits.balance).toBe(198);
});
