import { expect, type Locator } from '@playwright/test';

import type { Point } from '@/domain/geometry/types';

import type { Phone } from './phone';
import type { PlanPhoto } from './planPhoto';

const CORNER_LABELS = ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'];
const WALL_END_LABELS = ['Start of the wall', 'End of the wall'];

async function getBox(locator: Locator): Promise<Point & { width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** In the preview the photo picker is a file chooser. */
export async function choosePhoto(phone: Phone, jpeg: Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose a photo').tap();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

/** Leaves the finger down. `target` is in fractions of the photo's width and height. */
export async function startHandleDrag(phone: Phone, label: string, target: Point): Promise<void> {
  const handle = await getBox(phone.getField(label));
  const photo = await getBox(phone.page.getByTestId('photo'));
  await phone.touch.press({ x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 });
  await phone.touch.moveTo({ x: photo.x + target.x * photo.width, y: photo.y + target.y * photo.height });
}

async function dragHandles(phone: Phone, labels: string[], targets: Point[]): Promise<void> {
  for (const [index, label] of labels.entries()) {
    await startHandleDrag(phone, label, targets[index]);
    await phone.touch.release();
  }
}

export const cropPhoto = (phone: Phone, corners: Point[]): Promise<void> =>
  dragHandles(phone, CORNER_LABELS, corners);
export const markWall = (phone: Phone, ends: Point[]): Promise<void> =>
  dragHandles(phone, WALL_END_LABELS, ends);

export async function typeWallLength(phone: Phone, lengthCm: number): Promise<void> {
  for (const key of [...String(lengthCm), 'submit']) await phone.page.getByTestId(`key-${key}`).tap();
}

/** From the first step of Photo to Plan to the one that confirms the credit. */
export async function prepareImport(
  phone: Phone,
  photo: Partial<PlanPhoto> & { jpeg: Buffer },
  lengthCm: number,
): Promise<void> {
  await choosePhoto(phone, photo.jpeg);
  if (photo.paperCorners) await cropPhoto(phone, photo.paperCorners);
  await phone.getButton('Next').tap();
  await expect(phone.getText('Mark one wall')).toBeVisible();
  if (photo.wallEnds) await markWall(phone, photo.wallEnds);
  await phone.getButton('Next').tap();
  await typeWallLength(phone, lengthCm);
}
