import { getItemWarnings, getProductModel } from '@/domain/items';
import { PLAN_TEMPLATES } from '@/domain/templates';
import { DINING_TABLE, RUG, SOFA } from '@/domain/templates/furniture/products';
import type { ProductEntry } from '@/types/catalog';
import type { PlacedItem } from '@/types/plan';

import { openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';
import { createFurnishedRoom, startRotation } from '../support/furniture';

test(
  'a tap on a table over a rug lists both, and the chosen rug is selected',
  { tag: '@acceptance-4' },
  async ({ phone }) => {
    const plan = createFurnishedRoom({ ...RUG, center: [255, 205] }, { ...DINING_TABLE, center: [255, 205] });
    const { editor, account, planId } = await openEditor(phone, { plan });
    const sheet = new EditorSheet(phone);

    await editor.tapAt([255, 205]);
    await expect(sheet.root.getByText('Which one?')).toBeVisible();
    await expect(sheet.root.getByRole('button', { name: /cm|m²/ })).toHaveText([
      /dining table/i,
      /rug/i,
      /Floor/,
    ]);
    await sheet.root.getByRole('button', { name: /rug/i }).tap();
    await expect(sheet.root.getByRole('heading', { name: /rug/i })).toBeVisible();

    await editor.drag([255, 205], [305, 205]);
    await expect
      .poll(async () => (await account.getPlanContent(planId)).items.filter(({ x }) => x !== 255))
      .toMatchObject([{ productId: RUG.productId, x: 305 }]);
  },
);

test('a sofa snaps to a wall, turns in steps, and every change and undo reaches the server', async ({
  phone,
}) => {
  const plan = createFurnishedRoom({ ...SOFA, center: [255, 205] });
  const { editor, account, planId } = await openEditor(phone, { plan });
  const getSofa = async (): Promise<PlacedItem> => (await account.getPlanContent(planId)).items[0];

  await editor.startDrag([255, 205], [60, 205]);
  await expect(editor.canvas.getByTestId('clearance-label-front')).toHaveText('4.08 m');
  await phone.touch.release();
  await expect.poll(getSofa).toMatchObject({ x: 51, y: 205, rotationDeg: 270 });

  await editor.tapAt([51, 205]);
  await startRotation(editor, [51, 205], 33);
  await expect(phone.page.getByTestId('drag-hint')).toHaveText('300° · Goes through a wall');
  await phone.touch.release();
  await expect.poll(getSofa).toMatchObject({ x: 51, rotationDeg: 300 });

  await phone.getButton('Undo').tap();
  await phone.getButton('Undo').tap();
  await expect.poll(getSofa).toMatchObject({ x: 255, rotationDeg: 0 });
});

test('every template is furnished with free products in their listed size, and has no warning', async () => {
  const account = await TestAccount.create();
  for (const template of PLAN_TEMPLATES) {
    const plan = template.createPlan();
    const items = Object.values(plan.items);
    const ids = [...new Set(items.map(({ productId }) => productId))];
    const entries = await account.request<ProductEntry[]>('POST', '/catalog/products/lookup', { ids });
    const products = new Map(entries.map((entry) => [entry.product.id, entry]));

    expect(ids, template.id).not.toEqual([]);
    for (const { productId, variant, widthCm, depthCm, heightCm } of items) {
      const product = products.get(productId)?.product;
      expect.soft(product?.freeTier, productId).toBe(true);
      expect
        .soft(product && getProductModel(product, variant), productId)
        .toMatchObject({ widthCm, depthCm, heightCm });
    }
    const warnedItems = [...getItemWarnings(plan, products).keys()].map((id) => plan.items[id]);
    expect.soft(warnedItems, template.id).toEqual([]);
  }
});
