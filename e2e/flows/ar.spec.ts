import { createItem, createPlanFromWalls } from '@/domain/plan';

import { Ar } from '../support/ar';
import { setPaymentOutcome } from '../support/billing';
import { Catalog } from '../support/catalog';
import { openEditor } from '../support/editor';
import { expect, test, TestAccount } from '../support/fixtures';

const SOFA_NAME = 'Arden 3-seat sofa';

const sofa = createItem({
  productId: 'arden-3-seat-sofa',
  x: 250,
  y: 150,
  widthCm: 237,
  depthCm: 92,
  heightCm: 84,
  color: '#8FAE8B',
});
const plan = {
  ...createPlanFromWalls([{ x1: 0, y1: 0, x2: 500, y2: 0, thicknessCm: 10 }]),
  items: { [sofa.id]: sofa },
};

test(
  'with camera access denied, the AR view explains it and offers the settings',
  { tag: '@acceptance-9' },
  async ({ phone }) => {
    const ar = new Ar(phone);
    await phone.signIn(await TestAccount.create({ tier: 'starter' }));
    await ar.openTab();
    await ar.chooseProduct(SOFA_NAME);
    await ar.answerCameraPrompt('Continue', false);
    await phone.getButton('Back').tap();

    await phone.page.getByRole('button', { name: SOFA_NAME }).tap();

    await expect(phone.getText('Camera access is off')).toBeVisible();
    await expect(phone.getText(/Allow the camera for Roomwright in Settings/)).toBeVisible();
    await ar.answerCameraPrompt('Open Settings', true);
    await expect(phone.getButton('Walk around it')).toBeVisible();
  },
);

test('a plan’s resized sofa is placed, dragged, twisted and handed to the system viewer', async ({
  phone,
}) => {
  const ar = new Ar(phone);
  const { editor } = await openEditor(phone, { plan, tier: 'starter' });
  await editor.tapAt([sofa.x, sofa.y]);
  await phone.getButton('View in AR').tap();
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
  await expect(viewerPage.getByText('237 × 92 × 84 cm')).toBeVisible();
  await expect(viewerPage.locator('a[rel=ar]')).toHaveAttribute('href', /\.usdz#allowsContentScaling=0$/);
});

test('on the free tier, a product opens in AR after subscribing', async ({ phone }) => {
  const catalog = new Catalog(phone);
  await phone.signIn(await TestAccount.create());
  await catalog.openTab();
  await catalog.search(SOFA_NAME);
  await catalog.getCard(SOFA_NAME).tap();

  await phone.getButton('View in AR').tap();
  setPaymentOutcome(phone, 'success');
  await phone.getButton('Continue with Starter').tap();

  await expect(phone.getText('See it through your camera')).toBeVisible();
});
