import type { BillingStatus, CreditHistoryPage } from '@/types/billing';

import { Editor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';
import { prepareImport } from '../support/photo';
import { createBlankPhoto, createPlanPhoto, MARKED_WALL } from '../support/planPhoto';

const JOB_TIMEOUT = { timeout: 90_000 };

test(
  'a blank photo fails with its message and returns the credit',
  { tag: '@acceptance-6' },
  async ({ phone }) => {
    const account = await TestAccount.create({ tier: 'plus' });
    const jpeg = await createBlankPhoto(phone);
    await phone.signIn(account);
    await phone.getButton('Import a floor plan photo').tap();
    await prepareImport(phone, { jpeg }, 400);
    await phone.getButton('Create plan').tap();

    await expect(phone.getText('No plan found, try a straighter, brighter photo')).toBeVisible(JOB_TIMEOUT);
    await phone.getButton('Back').tap();
    await expect(phone.getButton('Plus · 20 credits')).toBeVisible();
    const { entries } = await account.request<CreditHistoryPage>('GET', '/billing/credits');
    expect(entries.map(({ reason }) => reason)).toEqual(['refund', 'photo_plan', 'monthly_grant']);
    expect(await account.listPlans()).toEqual([]);
  },
);

test('a photographed plan is claimed after a restart, lies over its photo and can be rescaled', async ({
  phone,
}) => {
  const account = await TestAccount.create({ tier: 'plus' });
  const photo = await createPlanPhoto(phone);
  const editor = new Editor(phone);
  const tracingImage = phone.page.getByTestId('tracing-image');
  const getPhotoWidthCm = async (): Promise<number> => {
    const { scale } = await editor.getTransform();
    return ((await tracingImage.boundingBox())?.width ?? 0) / scale;
  };
  await phone.signIn(account);
  await phone.getButton('Import a floor plan photo').tap();
  await prepareImport(phone, photo, MARKED_WALL.lengthCm);
  await phone.getButton('Create plan').tap();
  await expect(phone.page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();

  await phone.page.goto('/');
  await phone.getButton(/^Your plan is ready/).tap(JOB_TIMEOUT);
  await editor.waitUntilSynced();
  const plans = await account.listPlans();
  expect(plans).toHaveLength(1);
  const { rooms, openings } = await account.getPlanContent(plans[0].id);
  expect(rooms).toHaveLength(3);
  expect(new Set(openings.map(({ type }) => type))).toEqual(new Set(['door', 'window']));
  expect((await account.request<BillingStatus>('GET', '/billing/status')).credits.balance).toBe(19);
  await expect(tracingImage).toBeVisible();
  const photoWidthCm = await getPhotoWidthCm();

  await editor.tapLabel('5.04 m');
  await new EditorSheet(phone).tap('Rescale the plan from this wall');
  await editor.typeOnKeypad('756');
  await expect(editor.getLabels('7.56 m').first()).toBeVisible();
  expect((await getPhotoWidthCm()) / photoWidthCm).toBeCloseTo(1.5, 1);
  await phone.getButton('Undo').tap();
  await expect(editor.getLabels('5.04 m').first()).toBeVisible();
  expect((await getPhotoWidthCm()) / photoWidthCm).toBeCloseTo(1, 2);

  await editor.waitUntilSynced();
  await phone.setServerReachable(false);
  await phone.page.goto('/');
  await phone.openPlan('Plan from photo');
  await expect(tracingImage).toBeVisible();
  await phone.getButton('Hide the photo').tap();
  await expect(tracingImage).toBeHidden();
});
