import { rotatePoint } from '@/domain/geometry';
import { createPlanFromWalls } from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';
import { furnishPlan, type TemplateItem } from '@/domain/templates/furniture/furnishPlan';
import type { Plan } from '@/types/plan';

import type { Editor, PlanPoint } from './editor';

/** One room whose faces are at x 5 and 505, and y 5 and 405. */
export function createFurnishedRoom(...items: TemplateItem[]): Plan {
  const corners = [
    [0, 0],
    [510, 0],
    [510, 410],
    [0, 410],
  ];
  const walls = corners.map(([x1, y1], index) => {
    const [x2, y2] = corners[(index + 1) % corners.length];
    return { x1, y1, x2, y2 };
  });
  return furnishPlan(createPlanFromWalls(walls), items);
}

/** Drags the rotation handle by `angleDeg` about the item's `center`, and leaves the finger down. */
export async function startRotation(editor: Editor, center: PlanPoint, angleDeg: number): Promise<void> {
  const [screenCenter] = await editor.toScreenPoints(center);
  const box = await editor.canvas.getByTestId('rotation-handle').boundingBox();
  if (!box) throw new Error('The rotation handle has no bounding box');
  const handleCenter = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await editor.phone.touch.press(handleCenter);
  await editor.phone.touch.moveTo(rotatePoint(handleCenter, screenCenter, angleDeg));
}

/** The two-bedroom flat with bare floors, for gestures on its walls and rooms. */
export function createUnfurnishedFlat(): Plan {
  return { ...createTwoBedroomFlat(), items: {} };
}
