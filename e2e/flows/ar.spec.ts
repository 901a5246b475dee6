import { Ar } from '../support/ar';
import { expect, test, TestAccount } from '../support/fixtures';
import type { Phone } from '../support/phone';

const SOFA_NAME = 'Arden 3-seat sofa';

async function openSofa(phone: Phone): Promise<Ar> {
  const ar = new Ar(phone);
  await phone.signIn(await TestAccount.create({ tier: 'starter' }));
  await ar.openTab();
  await ar.chooseProduct(SOFA_NAME);
  return ar;
}

test(
  'with camera access denied, the AR view explains it and offers the settings',
  { tag: '@acceptance-9' },
  async ({ phone }) => {
    const ar = await openSofa(phone);
    await ar.answerCameraPrompt('Continue', false);
    await phone.getButton('Back').tap();

    await phone.page.getByRole('button', { name: SOFA_NAME }).tap();

    await expect(phone.getText('Camera access is off')).toBeVisible();
    await expect(phone.getText(/Allow the camera for Roomwright in Settings/)).toBeVisible();
    await ar.answerCameraPrompt('Open Settings', true);
    await expect(phone.getButton('Walk around it')).toBeVisible();
  },
);

test('a sofa is placed, dragged, twisted and handed to the system viewer', async ({ phone }) => {
  const ar = await openSofa(phone);
  await ar.answerCameraPrompt('Continue', true);
  await ar.placePiece();
  const placedPoint = await ar.getWidthLabelCenter();

  await ar.turnPhone(90);
  await expect(phone.getText('Turn back, or tap to bring it here')).toBeVisible();
  await ar.turnPhone(0);
  await expect.poll(() => ar.getWidthLabelCenter()).toEqual(placedPoint);

  await phone.touch.drag({ x: 195, y: 350 }, { x: 275, y: 350 });
  await expect.poll(async () => (await ar.getWidthLabelCenter()).x).toBeGreaterThan(placedPoint.x + 60);
  const draggedPoint = await ar.getWidthLabelCenter();

  // Clockwise, which swings the sofa's front to the left.
  await phone.touch.pinch(
    [
      { x: 115, y: 300 },
      { x: 275, y: 300 },
    ],
    [
      { x: 126, y: 260 },
      { x: 264, y: 340 },
    ],
  );
  await expect.poll(async () => (await ar.getWidthLabelCenter()).x).toBeLessThan(draggedPoint.x - 15);

  const viewerPagePromise = phone.page.context().waitForEvent('page');
  await phone.getButton('Walk around it').tap();
  const viewerPage = await viewerPagePromise;
  await expect(viewerPage.getByRole('heading', { name: SOFA_NAME })).toBeVisible();
  await expect(viewerPage.locator('a[rel=ar]')).toHaveAttribute('href', /\.usdz#allowsContentScaling=0$/);
});
