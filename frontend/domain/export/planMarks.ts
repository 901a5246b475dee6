import {
  createFill,
  createPlainDimension,
  createStroke,
  getDimensionPath,
  getLabelCenter,
  getRoomLabelFonts,
  LABEL_FONTS,
  layoutLabels,
  type Dimension,
  type LabelBox,
  type RoomLabel,
} from '@/domain/drawing';
import { rotatePoint, type Point } from '@/domain/geometry';
import { getPlanGeometry } from '@/domain/plan';
import { formatLength } from '@/domain/units';
import type { Plan, Units } from '@/types/plan';

import { combineMarks, createText, getPaperColor, getRectangle, INK, type Marks } from './page';
import { requireContentBounds } from './pageLayout';

const OVERALL_DIMENSION_DISTANCE = 44;
const ROOM_PLATE_OPACITY = 0.82;

function getBoxOutline(box: LabelBox, center: Point): Point[] {
  const { widthPx, heightPx, angleDeg } = box;
  return getRectangle(center.x - widthPx / 2, center.y - heightPx / 2, widthPx, heightPx).map((corner) =>
    rotatePoint(corner, center, angleDeg),
  );
}

function getCenter(box: LabelBox, scale: number): Point {
  return getLabelCenter(box, { scale, offsetX: 0, offsetY: 0 });
}

function drawDimension(dimension: Dimension, scale: number): Marks {
  const center = getCenter(dimension, scale);
  const color = getPaperColor(dimension.color);
  const line = createStroke([], color, { widthPx: 0.8, opacity: 0.7 });
  return {
    shapes: [
      { ...line, path: getDimensionPath([dimension], scale) },
      createFill([getBoxOutline(dimension, center)], dimension.backgroundColor),
    ],
    texts: [
      createText(dimension.text, center, {
        align: 'center',
        fontSize: LABEL_FONTS.length.fontSize,
        isBold: true,
        color,
        angleDeg: dimension.angleDeg,
      }),
    ],
  };
}

function drawRoomLabel(label: RoomLabel, scale: number): Marks {
  const { name, areaText, angleDeg, plateColor } = label;
  const center = getCenter(label, scale);
  const { nameFont, areaFont } = getRoomLabelFonts(name, label.isCompact);
  const getLinePosition = (offsetY: number): Point =>
    rotatePoint({ x: center.x, y: center.y + offsetY }, center, angleDeg);
  const options = { align: 'center', angleDeg, maxWidth: label.widthPx } as const;
  const area = createText(areaText, getLinePosition(name === null ? 0 : nameFont.lineHeight / 2), {
    ...options,
    fontSize: areaFont.fontSize,
    isBold: name === null,
    color: label.areaColor,
  });
  const shapes = plateColor
    ? [createFill([getBoxOutline(label, center)], plateColor, ROOM_PLATE_OPACITY)]
    : [];
  if (name === null) return { shapes, texts: [area] };
  const title = createText(name, getLinePosition(-areaFont.lineHeight / 2), {
    ...options,
    fontSize: nameFont.fontSize,
    isBold: true,
    color: label.color,
  });
  return { shapes, texts: [title, area] };
}

/** The width and depth over the outer faces of the walls, drawn clear of everything on the plan. */
function getOverallDimensions(plan: Plan, units: Units): Dimension[] {
  const walls = getPlanGeometry(plan).bounds;
  if (!walls) return [];
  const content = requireContentBounds(plan);
  const spans = [
    { start: { x: walls.minX, y: content.minY }, end: { x: walls.maxX, y: content.minY } },
    { start: { x: content.minX, y: walls.maxY }, end: { x: content.minX, y: walls.minY } },
  ];
  return spans.map(({ start, end }) =>
    createPlainDimension(
      { start, end, side: 'left', text: formatLength(end.x - start.x + start.y - end.y, units) },
      { color: INK.text, backgroundColor: INK.paper },
      OVERALL_DIMENSION_DISTANCE,
    ),
  );
}

/** Every dimension and room label that fits at `scale`, in page units from the plan's origin. */
export function drawPlanMarks(plan: Plan, units: Units, scale: number): Marks {
  const labels = layoutLabels(plan, { units, minInnerScale: 0 });
  return combineMarks(
    [...labels, ...getOverallDimensions(plan, units)]
      .filter(({ minScale }) => minScale <= scale)
      .map((label) => ('line' in label ? drawDimension(label, scale) : drawRoomLabel(label, scale))),
  );
}
