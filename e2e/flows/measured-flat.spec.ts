import { getRoomAreas } from '@/domain/plan';

import { openEditor, type PlanPoint } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test } from '../support/fixtures';

interface MeasuredRoom {
  name: string;
  widthCm: number;
  depthCm: number;
  /** The placement controls to tap, where the preselected ones do not fit. */
  placement?: string[];
}

const FIRST_ROOM: MeasuredRoom = { name: 'Living room', widthCm: 445, depthCm: 482 };
const OTHER_ROOMS: MeasuredRoom[] = [
  { name: 'Bedroom', widthCm: 338, depthCm: 354 },
  { name: 'Hall', widthCm: 338, depthCm: 118, placement: ['Below'] },
  { name: 'Bedroom 2', widthCm: 338, depthCm: 276, placement: ['Below'] },
  { name: 'Bathroom', widthCm: 173, depthCm: 276, placement: ['Left'] },
  { name: 'Kitchen', widthCm: 262, depthCm: 276, placement: ['Left'] },
];

// Relative to the inside top left corner of the living room.
const DOORS: PlanPoint[] = [
  [788, 423],
  [450, 423],
  [530, 359],
  [700, 487],
  [360, 487],
  [130, 487],
];
const WINDOWS: PlanPoint[] = [
  [220, -5],
  [620, -5],
  [620, 773],
  [130, 773],
];

test('a measured two-bedroom flat is drawn to the centimetre', async ({ phone }) => {
  const { editor, account, planId } = await openEditor(phone);
  const sheet = new EditorSheet(phone);
  let touchCount = 0;
  await phone.page.exposeFunction('countTouch', () => touchCount++);
  await phone.page.evaluate(`addEventListener('touchstart', () => countTouch(), true)`);

  await phone.getButton('Type a room’s sizes').tap();
  await editor.typeOnKeypad(String(FIRST_ROOM.widthCm));
  await editor.typeOnKeypad(String(FIRST_ROOM.depthCm));
  await sheet.tap(FIRST_ROOM.name);
  for (const { name, widthCm, depthCm, placement = [] } of OTHER_ROOMS) {
    await phone.getButton('Type sizes').tap();
    await editor.typeOnKeypad(String(widthCm));
    await editor.typeOnKeypad(String(depthCm));
    await sheet.tap(...placement, name, 'Add room');
  }
  const roomTouchCount = touchCount;

  await editor.waitUntilSynced();
  const { walls } = await account.getPlanContent(planId);
  const originX = Math.min(...walls.map((wall) => wall.x1 + wall.thicknessCm / 2));
  const originY = Math.min(...walls.map((wall) => wall.y1 + wall.thicknessCm / 2));

  for (const [toolName, points] of [
    ['door', DOORS],
    ['window', WINDOWS],
  ] as const) {
    await editor.selectTool(toolName);
    for (const [x, y] of points) await editor.tapAt([originX + x, originY + y]);
  }

  await expect
    .poll(async () => (await account.getPlanContent(planId)).openings.length)
    .toBe(DOORS.length + WINDOWS.length);
  const content = await account.getPlanContent(planId);
  const indexById = <Entity extends { id: string }>(entities: Entity[]) =>
    Object.fromEntries(entities.map((entity) => [entity.id, entity]));
  const plan = { walls: indexById(content.walls), openings: {}, rooms: indexById(content.rooms), items: {} };
  const areaByName = Object.fromEntries(
    getRoomAreas(plan).map(({ roomId, floorAreaCm2 }) => [
      plan.rooms[roomId].label,
      Math.round(floorAreaCm2),
    ]),
  );
  expect(areaByName).toEqual(
    Object.fromEntries(
      [FIRST_ROOM, ...OTHER_ROOMS].map(({ name, widthCm, depthCm }) => [name, widthCm * depthCm]),
    ),
  );

  console.log(
    `Measured flat: ${roomTouchCount} taps for six named rooms, ${touchCount} with doors and windows.`,
  );
});
