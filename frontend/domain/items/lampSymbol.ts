import { getDirectionFromAngle } from '@/domain/geometry';
import type { Product, ProductSymbol } from '@/types/catalog';

const FLOOR_LAMP_CATEGORY = 'floor-lamps';
/** A lamp that is longer than this reaches out from its foot, and its light is not in the middle. */
const MAX_ASPECT_RATIO = 1.15;
const RAY_COUNT = 10;
// Fractions of the footprint.
const RAY_TIP_RADIUS = 0.33;
const RAY_BASE_RADIUS = 0.21;

const GLOW_SHAPE: ProductSymbol['shapes'][number] = {
  rings: [
    Array.from({ length: 2 * RAY_COUNT }, (_, index): [number, number] => {
      const { x, y } = getDirectionFromAngle((index * 180) / RAY_COUNT);
      const radius = index % 2 === 0 ? RAY_TIP_RADIUS : RAY_BASE_RADIUS;
      return [x * radius, y * radius];
    }),
  ],
  color: '#FFD66B',
  shade: 1,
};

// Drawing and collision caches are keyed by a symbol's identity.
const litSymbols = new WeakMap<ProductSymbol, ProductSymbol>();

/** From above, a floor lamp is a rim and a hub, which read as a wheel. A glow marks it as a light. */
export function addLampGlow(symbol: ProductSymbol, { category, widthCm, depthCm }: Product): ProductSymbol {
  if (category !== FLOOR_LAMP_CATEGORY || widthCm > depthCm * MAX_ASPECT_RATIO) return symbol;
  const litSymbol = litSymbols.get(symbol) ?? { shapes: [...symbol.shapes, GLOW_SHAPE] };
  litSymbols.set(symbol, litSymbol);
  return litSymbol;
}
