import type { RoomShape } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import { CM_PER_FOOT } from '@/domain/units';
import type { Units } from '@/types/plan';

export type RoomShapeField = 'widthCm' | 'depthCm' | 'notchWidthCm' | 'notchDepthCm';
export type RoomShapeSizes = Record<RoomShapeField, number>;

export function getRoomShapeFields(type: RoomShape['type']): RoomShapeField[] {
  return type === 'rectangle'
    ? ['widthCm', 'depthCm']
    : ['widthCm', 'depthCm', 'notchWidthCm', 'notchDepthCm'];
}

/** Fills in the sizes that were not typed. A notch follows the overall size, so the shape stays possible. */
export function completeRoomShapeSizes(typedSizes: Partial<RoomShapeSizes>, units: Units): RoomShapeSizes {
  const widthCm = typedSizes.widthCm ?? (units === 'metric' ? 400 : 13 * CM_PER_FOOT);
  const depthCm = typedSizes.depthCm ?? (units === 'metric' ? 300 : 10 * CM_PER_FOOT);
  const stepCm = units === 'metric' ? 10 : CM_PER_FOOT / 2;
  const roundToStep = (sizeCm: number): number => Math.max(1, Math.round(sizeCm / stepCm)) * stepCm;
  return {
    widthCm,
    depthCm,
    notchWidthCm: typedSizes.notchWidthCm ?? roundToStep(widthCm * 0.3),
    notchDepthCm: typedSizes.notchDepthCm ?? roundToStep(depthCm * 0.4),
  };
}

export function createRoomShape(type: RoomShape['type'], sizes: RoomShapeSizes): RoomShape {
  return type === 'rectangle' ? { type, widthCm: sizes.widthCm, depthCm: sizes.depthCm } : { type, ...sizes };
}

/** The segment that `field` measures, in the coordinates of `getRoomShapeOutline`. */
export function getFieldSegment(shape: RoomShape, field: RoomShapeField): [Point, Point] {
  const { widthCm, depthCm } = shape;
  const createSegment = (x1: number, y1: number, x2: number, y2: number): [Point, Point] => [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  if (field === 'widthCm') {
    const y = shape.type === 'L' || shape.type === 'U' ? depthCm : 0;
    return createSegment(0, y, widthCm, y);
  }
  if (field === 'depthCm' || shape.type === 'rectangle') {
    const x = shape.type === 'T' ? widthCm / 2 : 0;
    return createSegment(x, 0, x, depthCm);
  }
  const { notchWidthCm, notchDepthCm } = shape;
  const x = shape.type === 'U' ? (widthCm - notchWidthCm) / 2 : widthCm - notchWidthCm;
  const y = shape.type === 'T' ? depthCm - notchDepthCm : notchDepthCm;
  if (field === 'notchWidthCm') return createSegment(x, y, x + notchWidthCm, y);
  return createSegment(x, y, x, shape.type === 'T' ? depthCm : 0);
}
