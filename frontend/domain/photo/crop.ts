import { clampNumber, getCrossProduct, getDistance, subtractPoints, type Point } from '@/domain/geometry';

/** Clockwise from the top left. Coordinates are fractions of the photo's width and height. */
export type CropCorners = readonly [Point, Point, Point, Point];
export type CropShape = 'quadrilateral' | 'rectangle';

export const FULL_PHOTO_CORNERS: CropCorners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

const MIN_SIDE_FRACTION = 0.1;
/** The sine of 20°. Removing the perspective of a flatter or sharper corner would smear the photo. */
const MIN_CORNER_SINE = 0.34;

export function clampToPhoto({ x, y }: Point): Point {
  return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) };
}

function isValidCrop(corners: CropCorners): boolean {
  return corners.every((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    const afterNext = corners[(index + 2) % corners.length];
    const sideLength = getDistance(corner, next);
    const turn = getCrossProduct(subtractPoints(next, corner), subtractPoints(afterNext, next));
    return (
      sideLength >= MIN_SIDE_FRACTION && turn >= MIN_CORNER_SINE * sideLength * getDistance(next, afterNext)
    );
  });
}

/** Returns `corners` itself when the move would fold, flip or collapse the crop. */
export function moveCropCorner(
  corners: CropCorners,
  movedIndex: number,
  target: Point,
  shape: CropShape,
): CropCorners {
  const point = clampToPhoto(target);
  function getCorner(index: number): Point {
    if (shape === 'quadrilateral') return index === movedIndex ? point : corners[index];
    return {
      x: FULL_PHOTO_CORNERS[index].x === FULL_PHOTO_CORNERS[movedIndex].x ? point.x : corners[index].x,
      y: FULL_PHOTO_CORNERS[index].y === FULL_PHOTO_CORNERS[movedIndex].y ? point.y : corners[index].y,
    };
  }
  const moved: CropCorners = [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
  const isFlipped = moved[0].x >= moved[2].x && moved[0].y >= moved[2].y;
  return isValidCrop(moved) && !isFlipped ? moved : corners;
}

/** The same part of the photo after a quarter turn clockwise. */
export function rotateCropCorners([topLeft, topRight, bottomRight, bottomLeft]: CropCorners): CropCorners {
  const rotatePoint = ({ x, y }: Point): Point => ({ x: 1 - y, y: x });
  return [rotatePoint(bottomLeft), rotatePoint(topLeft), rotatePoint(topRight), rotatePoint(bottomRight)];
}
