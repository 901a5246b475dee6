import { getPolygonArea, getPositiveRings, getSignedArea, type Point } from '@/domain/geometry';
import type { ProductIndex, ProductSymbol } from '@/types/catalog';
import type { PlacedItem } from '@/types/plan';

import { getItemFootprint, toFootprintPoints } from './footprint';
import { findItemSymbol } from './products';

/** Symbols span one unit, which is too small for the clipper's precision. */
const CLIPPING_SCALE = 1000;
/** A ring that covers less of the footprint than this is a part of the product, not its outline. */
const MIN_COVERAGE_RATIO = 0.4;

const outlineCache = new WeakMap<ProductSymbol, number[][] | null>();

function toClockwiseRing(pairs: readonly (readonly number[])[]): Point[] {
  const ring = pairs.map(([x, y]) => ({ x: x * CLIPPING_SCALE, y: y * CLIPPING_SCALE }));
  return getSignedArea(ring) < 0 ? ring.reverse() : ring;
}

function findSymbolOutline(symbol: ProductSymbol): number[][] | null {
  let outline = outlineCache.get(symbol);
  if (outline === undefined) {
    const [ring = []] = getPositiveRings(symbol.shapes.map(({ rings }) => toClockwiseRing(rings[0])));
    const isOutline = getPolygonArea(ring) >= MIN_COVERAGE_RATIO * CLIPPING_SCALE ** 2;
    outline = isOutline ? ring.map(({ x, y }) => [x / CLIPPING_SCALE, y / CLIPPING_SCALE]) : null;
    outlineCache.set(symbol, outline);
  }
  return outline;
}

/** The outline seen from above, such as the L of a corner sofa. It is the footprint while the product is unknown. */
export function getItemSilhouette(item: PlacedItem, products: ProductIndex): Point[] {
  const symbol = findItemSymbol(item, products);
  const outline = symbol && findSymbolOutline(symbol);
  return outline ? toFootprintPoints(item, outline) : getItemFootprint(item);
}
