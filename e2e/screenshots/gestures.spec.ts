import { createTestPlan } from '@/domain/tools/testing/plans';

import { openEditor } from '../support/editor';
import { test } from '../support/fixtures';
import { createUnfurnishedFlat } from '../support/furniture';
import type { Phone } from '../support/phone';
import { captureScreenshot } from '../support/screenshots';

async function captureAndCancel(phone: Phone, name: string): Promise<void> {
  await captureScreenshot(phone, `gestures-${name}`);
  await phone.touch.cancel();
}

test('drawing walls and rooms', async ({ phone }) => {
  const plan = createTestPlan({ left: [0, 400, 0, 0], top: [0, 0, 420, 0], right: [420, 0, 420, 400] });
  const { editor } = await openEditor(phone, { plan });
  await editor.selectTool('wall');
  await editor.startDrag([420, 400], [190, 404]);
  await captureAndCancel(phone, 'draw-wall');
  await editor.startDrag([420, 400], [8, 396]);
  await captureAndCancel(phone, 'close-room');
  await editor.startDrag([130, 0], [134, 290]);
  await captureAndCancel(phone, 'draw-partition');
  await editor.startDrag([0, 400], [250, 490]);
  await phone.touch.press({ x: 60, y: 620 }, 1);
  await captureAndCancel(phone, 'snapping-off');

  await editor.selectTool('room');
  await editor.startDrag([0, 0], [240, 260]);
  await captureAndCancel(phone, 'draw-room');

  await phone.setScreenSize('small');
  await editor.selectTool('wall');
  await phone.getButton('Fit to screen').tap();
  await editor.startDrag([0, 200], [300, 80]);
  await captureAndCancel(phone, 'draw-wall-small');
});

test('changing a flat', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createUnfurnishedFlat() });
  await editor.startDrag([700, 380], [700, 290]);
  await captureAndCancel(phone, 'move-wall');
  await editor.startDrag([320, 700], [120, 700]);
  await captureAndCancel(phone, 'move-wall-limit');
  await editor.startDrag([820, 900], [770, 990]);
  await captureAndCancel(phone, 'move-corner');
  await editor.startDrag([1, 680], [1, 250]);
  await captureAndCancel(phone, 'slide-window');

  await editor.selectTool('door');
  await editor.startDrag([160, 600], [310, 690]);
  await captureAndCancel(phone, 'place-door');

  await editor.selectTool('select');
  await phone.getButton('More').tap();
  await phone.getButton('Measuring tape').tap();
  await editor.startDrag([15, 15], [450, 300]);
  await captureScreenshot(phone, 'gestures-measure');
  await phone.touch.release();
  await captureScreenshot(phone, 'gestures-tape');
  await phone.getButton('Done').tap();

  await editor.tapAt([640, 0]);
  await phone.page.getByTestId('selection-handle').last().waitFor();
  await editor.startDrag([720, 0], [760, 0]);
  await captureAndCancel(phone, 'resize-window');
});
