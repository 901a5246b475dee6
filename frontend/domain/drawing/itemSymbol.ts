import { isDarkColor, shadeColor } from '@/domain/colors';
import { getDirectionFromAngle } from '@/domain/geometry';
import { toFootprintPoints } from '@/domain/items';
import type { ProductSymbol } from '@/types/catalog';
import type { PlacedItem } from '@/types/plan';

import { formatPolygon } from './path';
import { fillPath, LAYERS, strokePath, type Shape } from './shape';

/** Stacks that are deeper than this, and symbols with more shapes, share their last layer. */
const MAX_LEVEL = 15;
const MAX_SHAPE_INDEX = 63;

const OUTLINE = { widthPx: 0.75, opacity: 0.5 };
const DARK_OUTLINE_COLOR = '#334155';
const LIGHT_OUTLINE_COLOR = '#CBD5E1';

const MIN_OVERHEAD_ELEVATION_CM = 130;
const MIN_OVERHEAD_DEPTH_CM = 15;
const OVERHEAD_OPACITY = 0.45;
const OVERHEAD_OUTLINE = { ...OUTLINE, dashPx: [3, 2] } as const;

const CORNER_RADIUS_CM = 5;
const CORNER_ANGLES_DEG = [0, 30, 60, 90];
const PANEL_INSET_CM = 7;
const PANEL_SHADE = 1.18;

/** Whether `item` hangs above the plane of the drawing and would hide what is under it, as a wall cabinet does. */
export function isItemOverhead({ elevationCm, depthCm }: PlacedItem): boolean {
  return elevationCm >= MIN_OVERHEAD_ELEVATION_CM && depthCm > MIN_OVERHEAD_DEPTH_CM;
}

function createRoundedRing({ widthCm, depthCm }: PlacedItem, insetCm: number): [number, number][] {
  const radiusCm = Math.min(CORNER_RADIUS_CM, Math.min(widthCm, depthCm) / 2 - insetCm);
  return [0, 90, 180, 270].flatMap((quadrantDeg) => {
    const corner = getDirectionFromAngle(quadrantDeg + 45);
    const centerX = Math.sign(corner.x) * (widthCm / 2 - insetCm - radiusCm);
    const centerY = Math.sign(corner.y) * (depthCm / 2 - insetCm - radiusCm);
    return CORNER_ANGLES_DEG.map((angleDeg): [number, number] => {
      const { x, y } = getDirectionFromAngle(quadrantDeg + angleDeg);
      return [(centerX + x * radiusCm) / widthCm, (centerY + y * radiusCm) / depthCm];
    });
  });
}

/** Stands in for the symbol of an unknown product: a rounded block, with a lighter panel if it is large. */
function createFootprintSymbol(item: PlacedItem): ProductSymbol {
  const block = { rings: [createRoundedRing(item, 0)], color: null, shade: 1 };
  if (Math.min(item.widthCm, item.depthCm) < 10 * PANEL_INSET_CM) return { shapes: [block] };
  return {
    shapes: [block, { rings: [createRoundedRing(item, PANEL_INSET_CM)], color: null, shade: PANEL_SHADE }],
  };
}

// A plan has few colours, and every shape of every item asks for its own.
const inksByShadedColor = new Map<string, { fill: string; outline: string }>();

function getInks(color: string, shade: number): { fill: string; outline: string } {
  const key = `${color} ${shade}`;
  let inks = inksByShadedColor.get(key);
  if (inks === undefined) {
    const fill = shadeColor(color, shade - 1);
    const isVeryDark = isDarkColor(shadeColor(fill, 0.25));
    inks = { fill, outline: isVeryDark ? LIGHT_OUTLINE_COLOR : DARK_OUTLINE_COLOR };
    inksByShadedColor.set(key, inks);
  }
  return inks;
}

/**
 * The top view of `item` in its colour. Each shape has a layer of its own within the stacking `level`, so that
 * merging the shapes of many items by style keeps the painting order of each.
 */
export function drawItem(item: PlacedItem, symbol: ProductSymbol | undefined, level: number): Shape[] {
  const isOverhead = isItemOverhead(item);
  const firstIndex = Math.min(level, MAX_LEVEL) * (MAX_SHAPE_INDEX + 1);
  return (symbol ?? createFootprintSymbol(item)).shapes.flatMap(({ rings, color, shade }, index) => {
    const [outerRing, ...holes] = rings.map((ring) => toFootprintPoints(item, ring));
    const path = formatPolygon(outerRing, holes);
    const layerIndex = firstIndex + Math.min(index, MAX_SHAPE_INDEX);
    const layer = LAYERS.item + layerIndex / ((MAX_LEVEL + 1) * (MAX_SHAPE_INDEX + 1));
    const { fill, outline } = getInks(color ?? item.color, shade);
    return isOverhead
      ? [
          fillPath(path, layer, fill, OVERHEAD_OPACITY),
          strokePath(path, layer, DARK_OUTLINE_COLOR, OVERHEAD_OUTLINE),
        ]
      : [fillPath(path, layer, fill), strokePath(path, layer, outline, OUTLINE)];
  });
}
