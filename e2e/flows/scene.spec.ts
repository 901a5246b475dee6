import { getDistance } from '@/domain/geometry';

import { Catalog } from '../support/catalog';
import { openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test } from '../support/fixtures';
import { createFurnishedRoom } from '../support/furniture';
import { observeRenderers, SceneView } from '../support/scene';

const SOFA_NAME = 'Arden 3-seat sofa';
/** The box that stands in for a model has this many. */
const BOX_VERTEX_COUNT = 24;

test.beforeEach(({ phone }) => observeRenderers(phone.page));

test(
  'a sofa set to 220 cm is 220 cm wide in 3D, where it can be dragged',
  { tag: '@acceptance-3' },
  async ({ phone }) => {
    const { account, planId } = await openEditor(phone, { plan: createFurnishedRoom(), tier: 'starter' });
    const catalog = new Catalog(phone);
    const sheet = new EditorSheet(phone);
    const scene = new SceneView(phone);
    const getSofa = async () => (await account.getPlanContent(planId)).items[0];

    await phone.getButton('Catalogue').tap();
    await catalog.search(SOFA_NAME);
    await catalog.getCard(SOFA_NAME).tap();
    await sheet.tap('Width');
    await sheet.pressKeys(...'220', 'submit');
    await sheet.tap('Close');
    await expect.poll(async () => (await getSofa())?.widthCm).toBe(220);
    const sofa = await getSofa();
    await scene.open();

    const size = await scene.measureItem(sofa.id);
    expect(size.vertexCount).toBeGreaterThan(BOX_VERTEX_COUNT);
    expect(size.x).toBeCloseTo(220, 1);

    await scene.tapAt(sofa, 40);
    await sheet.tap('Width');
    await sheet.pressKeys(...'180', 'submit');
    await expect.poll(async () => (await scene.measureItem(sofa.id)).x).toBeCloseTo(180, 1);

    await scene.waitUntilIdle();
    await phone.touch.drag(
      await scene.toScreenPoint(sofa, 60),
      await scene.toScreenPoint({ x: sofa.x + 80, y: sofa.y }, 60),
    );
    await expect.poll(async () => (await getSofa()).x).toBeGreaterThan(sofa.x + 60);
  },
);

test('the view turns, zooms and is walked through by touch', async ({ phone }) => {
  await openEditor(phone, { plan: createFurnishedRoom(), tier: 'starter' });
  const scene = new SceneView(phone);
  await scene.open();

  const start = await scene.getCameraPosition();
  await phone.touch.drag({ x: 100, y: 600 }, { x: 250, y: 600 });
  await expect.poll(async () => getDistance(await scene.getCameraPosition(), start)).toBeGreaterThan(300);

  await phone.touch.pinch(
    [
      { x: 160, y: 420 },
      { x: 230, y: 420 },
    ],
    [
      { x: 90, y: 420 },
      { x: 300, y: 420 },
    ],
  );
  await expect
    .poll(async () => (await scene.getCameraPosition()).heightCm)
    .toBeLessThan(start.heightCm * 0.75);
  await expect(new EditorSheet(phone).root).toBeHidden();

  await scene.selectMode('Walk');
  const corner = await scene.getCameraPosition();
  const pad = (await phone.page.getByTestId('joystick').boundingBox())!;
  await phone.touch.press({ x: pad.x + pad.width / 2, y: pad.y + 12 });
  await expect.poll(async () => getDistance(await scene.getCameraPosition(), corner)).toBeGreaterThan(150);
  await phone.touch.release();
  await scene.waitUntilIdle();
  expect((await scene.getCameraPosition()).heightCm).toBeCloseTo(155);
});
