import { addTestDoor, createRoomPlan } from '@/domain/tools/testing/plans';

import { openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';

/** 3.90 × 2.90 m inside. */
const plan = createRoomPlan();

test.describe('drawing', () => {
  test('four inexact strokes close a room', async ({ phone }) => {
    const { editor } = await openEditor(phone);
    await editor.drawWalls([-200, -150], [200, -138], [190, 155], [-192, 145], [-188, -140]);
    await expect(editor.getLabels('3.90 m')).toHaveCount(2);
    await expect(editor.getLabels(/m²$/)).toHaveCount(1);
  });

  test('the live length is the label after release', async ({ phone }) => {
    const { editor } = await openEditor(phone);
    await editor.drawWalls([-200, -150], [200, -150]);
    await editor.startDrag([200, -150], [206, 103]);
    await expect(phone.page.getByTestId('live-length')).toHaveText('2.50 m · 90°');
    await expect(phone.page.getByTestId('loupe')).toBeVisible();
    await phone.touch.release();
    await expect(editor.getLabels('2.50 m')).toHaveCount(1);
  });

  test('a pinch zooms about the fingers and leaves no wall', async ({ phone }) => {
    const { editor } = await openEditor(phone);
    await editor.selectTool('wall');
    const [left, right, wideLeft, wideRight] = await editor.toScreenPoints(
      [0, 0],
      [100, 0],
      [-50, 0],
      [150, 0],
    );
    await phone.touch.pinch([left, right], [wideLeft, wideRight]);
    const [zoomedLeft, zoomedRight] = await editor.toScreenPoints([0, 0], [100, 0]);
    expect(zoomedLeft.x).toBeCloseTo(wideLeft.x, 0);
    expect(zoomedRight.x).toBeCloseTo(wideRight.x, 0);
    await expect(phone.getButton('Undo')).toBeDisabled();
  });

  test('a held second finger turns snapping off until it lifts', async ({ phone }) => {
    const { editor } = await openEditor(phone);
    const liveLength = phone.page.getByTestId('live-length');
    await editor.selectTool('wall');
    await editor.startDrag([-200, 0], [100, -26]);
    await expect(liveLength).toHaveText('3.00 m · 0°');
    await phone.touch.press({ x: 80, y: 600 }, 1);
    await expect(phone.getText('Snapping is off')).toBeVisible();
    await expect(liveLength).toHaveText('3.01 m · 5°');
    await phone.touch.release(1);
    await expect(liveLength).toHaveText('3.00 m · 0°');
  });

  test('a cancelled touch leaves no wall', async ({ phone }) => {
    const { editor } = await openEditor(phone);
    await editor.selectTool('wall');
    await editor.startDrag([-200, 0], [100, 0]);
    await phone.touch.cancel();
    await editor.drag([-200, 100], [0, 100]);
    await expect(editor.getLabels(/ m$/)).toHaveText(['2.00 m']);
  });

  test('the canvas scrolls at the edge, so a wall can be longer than the screen', async ({ phone }) => {
    const { editor } = await openEditor(phone);
    await editor.selectTool('wall');
    await phone.touch.press({ x: 100, y: 400 });
    await phone.touch.moveTo({ x: 386, y: 400 });
    await expect(phone.page.getByTestId('live-length')).toHaveText(/^\d\d\.\d\d m/);
    await phone.touch.release();
    await expect(editor.getLabels(/^\d\d\.\d\d m$/)).toHaveCount(1);
  });

  test('the Room tool draws a room against another, sharing its wall', async ({ phone }) => {
    const { editor, account, planId } = await openEditor(phone, { plan });
    await editor.selectTool('room');
    await editor.startDrag([396, 4], [6, -111]);
    await expect(phone.page.getByTestId('live-length')).toHaveText(['3.90 m', '1.00 m']);
    await phone.touch.release();
    await expect(editor.getLabels('3.90 m²')).toHaveCount(1);
    await expect.poll(async () => (await account.getPlanContent(planId)).walls.length).toBe(7);
  });
});

test.describe('selecting and moving', () => {
  test('dragging a floor pans with the finger', async ({ phone }) => {
    const { editor } = await openEditor(phone, { plan });
    const [target] = await editor.toScreenPoints([260, 220]);
    await editor.drag([200, 100], [260, 220]);
    const [moved] = await editor.toScreenPoints([200, 100]);
    expect(Math.hypot(moved.x - target.x, moved.y - target.y)).toBeLessThan(2);
    await expect(phone.getButton('Undo')).toBeDisabled();
  });

  test('dragging a corner keeps the room square', async ({ phone }) => {
    const { editor } = await openEditor(phone, { plan });
    await editor.drag([400, 300], [311, 409]);
    await expect(editor.getLabels('3.00 m')).toHaveCount(2);
    await expect(editor.getLabels('4.00 m')).toHaveCount(2);
  });

  test('one undo reverses one whole wall drag', async ({ phone }) => {
    const { editor } = await openEditor(phone, { plan });
    const [finalPoint] = await editor.toScreenPoints([120, 410]);
    await editor.startDrag([120, 300], [120, 200]);
    await phone.touch.moveTo(finalPoint);
    await phone.touch.release();
    await expect(editor.getLabels('4.00 m')).toHaveCount(2);
    await phone.getButton('Undo').tap();
    await expect(editor.getLabels('2.90 m')).toHaveCount(2);
    await expect(phone.getButton('Undo')).toBeDisabled();
  });

  test('dragging a segment of a split wall makes a bay', async ({ phone }) => {
    const { editor, account, planId } = await openEditor(phone, { plan });
    await editor.tapAt([120, 0]);
    await phone.getButton('Split').tap();
    await editor.typeOnKeypad('150');
    await expect(editor.getLabels('1.50 m')).toHaveCount(1);
    await editor.drag([80, 0], [80, -80]);
    await expect(editor.getLabels('0.80 m')).toHaveCount(1);
    await expect.poll(async () => (await account.getPlanContent(planId)).walls.length).toBe(6);
  });

  test('the selected wall stays visible above its sheet', async ({ phone }) => {
    const { editor } = await openEditor(phone, { plan });
    await editor.tapAt([120, 300]);
    const heading = phone.page.getByRole('heading', { name: 'Wall' });
    await expect(heading).toBeVisible();
    const getClearance = async () => {
      const [wallPoint] = await editor.toScreenPoints([120, 300]);
      return ((await heading.boundingBox())?.y ?? 0) - wallPoint.y;
    };
    await expect.poll(getClearance).toBeGreaterThan(44);
  });
});

test.describe('openings', () => {
  test('a door dragged onto a wall shows its distances to both corners', async ({ phone }) => {
    const { editor, account, planId } = await openEditor(phone, { plan });
    await editor.selectTool('door');
    await editor.startDrag([200, 150], [203, 8]);
    await expect(phone.page.getByTestId('snap-caption')).toHaveText('Midpoint');
    await expect(phone.page.getByTestId('live-length')).toHaveCount(2);
    await phone.touch.release();
    await expect
      .poll(async () => (await account.getPlanContent(planId)).openings)
      .toMatchObject([{ wallId: 'top', type: 'door' }]);
  });

  test('a door slides along its wall and onto another', async ({ phone }) => {
    const { editor, account, planId } = await openEditor(phone, { plan: addTestDoor(plan) });
    const getOpenings = async () => (await account.getPlanContent(planId)).openings;
    await editor.drag([140, 0], [305, 0]);
    await expect.poll(getOpenings).toMatchObject([{ wallId: 'top', offsetCm: 265 }]);
    await editor.drag([305, 0], [200, 298]);
    await expect.poll(getOpenings).toMatchObject([{ wallId: 'bottom', offsetCm: 160 }]);
  });

  test('a handle resizes the selected door', async ({ phone }) => {
    const { editor, account, planId } = await openEditor(phone, { plan: addTestDoor(plan) });
    await editor.tapAt([140, 0]);
    await expect(phone.page.getByTestId('selection-handle')).toHaveCount(2);
    await editor.drag([180, 0], [221, 0]);
    await expect
      .poll(async () => (await account.getPlanContent(planId)).openings)
      .toMatchObject([{ offsetCm: 100, widthCm: 120 }]);
  });
});

test('the Paint tool colours a wall side and a floor, tap by tap', async ({ phone }) => {
  const { editor, account, planId } = await openEditor(phone, { plan });
  await editor.selectTool('paint');
  await editor.tapAt([120, 12]);
  await editor.tapAt([120, 200]);
  const [originalRoom] = Object.values(plan.rooms);
  await expect
    .poll(async () => (await account.getPlanContent(planId)).rooms[0].floorColor)
    .not.toBe(originalRoom.floorColor);
  const { walls, rooms } = await account.getPlanContent(planId);
  expect(walls.find(({ id }) => id === 'top')).toMatchObject({
    colorRight: rooms[0].floorColor,
    colorLeft: plan.walls.top.colorLeft,
  });
});

test('the tape measures from face to face, and stays until the next measurement', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan });
  await phone.getButton('More').tap();
  await phone.getButton('Measuring tape').tap();
  await editor.drag([120, 14], [128, 286]);
  await expect(phone.page.getByTestId('tape')).toHaveText('2.90 m');
  await editor.drag([12, 12], [388, 288]);
  await expect(phone.page.getByTestId('tape')).toHaveText('4.86 m');
});
