import type { PlacedItem } from '@/types/plan';

// Templates are built offline, so they repeat each product's size. Every product is in the free subset.

export type TemplateProduct = Pick<
  PlacedItem,
  'productId' | 'widthCm' | 'depthCm' | 'heightCm' | 'elevationCm' | 'color'
>;

const COLORS = {
  white: '#F4F3EF',
  ivory: '#EFE8D8',
  oak: '#C69C68',
  teak: '#A9703F',
  sage: '#8FA88F',
  sky: '#A7BBD3',
  denim: '#587699',
  terracotta: '#C8754F',
  steel: '#B4B8BC',
  black: '#232426',
};

function defineProduct(
  productId: string,
  [widthCm, depthCm, heightCm]: [number, number, number],
  color: string,
  elevationCm = 0,
): TemplateProduct {
  return { productId, widthCm, depthCm, heightCm, elevationCm, color };
}

export const SOFA = defineProduct('arden-3-seat-sofa', [220, 92, 84], COLORS.sage);
export const SMALL_SOFA = defineProduct('arden-2-seat-sofa', [174, 90, 84], COLORS.sage);
export const LOVESEAT = defineProduct('cove-loveseat', [140, 86, 82], COLORS.denim);
export const ARMCHAIR = defineProduct('arden-lounge-chair', [86, 80, 80], COLORS.terracotta);
export const ROUND_COFFEE_TABLE = defineProduct(
  'elvdal-round-oak-coffee-table-70-cm',
  [70, 70, 42],
  COLORS.oak,
);
export const COFFEE_TABLE = defineProduct('arden-oak-coffee-table-120-cm', [120, 60, 40], COLORS.oak);
export const SIDE_TABLE = defineProduct('arden-round-oak-side-table', [40, 40, 50], COLORS.oak);
export const TV_STAND = defineProduct('ystad-tv-stand-with-open-shelf-150-cm', [150, 40, 48], COLORS.oak);
export const TELEVISION = defineProduct('vector-55-inch-television', [123, 24, 78], COLORS.black, 48);
export const BOOKCASE = defineProduct('njord-5-shelf-bookcase-80-cm', [80, 30, 190], COLORS.oak);
export const SIDEBOARD = defineProduct('halden-3-door-sideboard-150-cm', [150, 42, 76], COLORS.oak);
export const SMALL_RUG = defineProduct('birka-bordered-rug-120-170-cm', [170, 120, 1.2], COLORS.ivory);
export const RUG = defineProduct('birka-bordered-rug-160-230-cm', [230, 160, 1.2], COLORS.ivory);
export const LARGE_RUG = defineProduct('birka-bordered-rug-200-300-cm', [300, 200, 1.2], COLORS.ivory);
export const FLOOR_LAMP = defineProduct(
  'hovik-tripod-floor-lamp-with-drum-shade',
  [50, 50, 150],
  COLORS.ivory,
);
export const TABLE_LAMP = defineProduct(
  'jora-gourd-table-lamp-with-empire-shade-44-cm',
  [28, 28, 44],
  COLORS.ivory,
  52,
);
export const PLANT = defineProduct(
  'kalmar-fiddle-leaf-fig-plant-in-tapered-pot-100-cm',
  [50, 50, 100],
  COLORS.terracotta,
);
export const TALL_PLANT = defineProduct(
  'kalmar-fiddle-leaf-fig-plant-in-tapered-pot-150-cm',
  [70, 70, 150],
  COLORS.terracotta,
);

export const BISTRO_TABLE = defineProduct('dalby-round-oak-bistro-table-seats-2', [80, 80, 75], COLORS.oak);
export const ROUND_TABLE = defineProduct('dalby-round-oak-dining-table-seats-4', [110, 110, 75], COLORS.oak);
export const DINING_TABLE = defineProduct('arden-oak-dining-table-seats-6', [160, 90, 75], COLORS.oak);
export const CHAIR = defineProduct('bay-cross-back-painted-dining-chair', [46, 51, 84], COLORS.white);
export const SHELL_CHAIR = defineProduct('cove-shell-dining-chair', [54, 54, 80], COLORS.white);

export const BASE_CABINET = defineProduct('runa-base-cabinet-with-drawer-60-cm', [60, 60, 90], COLORS.white);
export const DRAWER_CABINET = defineProduct('jora-3-drawer-base-cabinet-60-cm', [60, 60, 90], COLORS.white);
export const SINK = defineProduct('birka-kitchen-sink-unit-60-cm', [60, 60, 118], COLORS.white);
export const OVEN = defineProduct('ylva-oven-unit-with-induction-hob', [60, 60, 90.6], COLORS.white);
export const DISHWASHER = defineProduct('axis-freestanding-dishwasher-60-cm', [60, 60, 85], COLORS.white);
export const FRIDGE = defineProduct('chord-fridge-freezer-60-cm', [60, 65, 185], COLORS.steel);
export const ISLAND = defineProduct('vanna-kitchen-island-with-drawers-120-cm', [120, 90, 90], COLORS.sage);
export const WASHING_MACHINE = defineProduct(
  'facet-front-loading-washing-machine',
  [60, 60, 85],
  COLORS.white,
);

export const SINGLE_BED = defineProduct('elvdal-bed-single', [100, 204, 110], COLORS.sage);
export const DOUBLE_BED = defineProduct('elvdal-bed-double', [145, 204, 110], COLORS.sky);
export const QUEEN_BED = defineProduct('elvdal-bed-queen', [162, 217, 110], COLORS.sky);
export const NIGHTSTAND = defineProduct('birka-2-drawer-bedside-table-45-cm', [45, 38, 52], COLORS.oak);
export const WARDROBE = defineProduct('saga-3-door-wardrobe-with-drawers-150-cm', [150, 58, 200], COLORS.oak);
export const SMALL_WARDROBE = defineProduct('birka-2-door-wardrobe-100-cm', [100, 58, 200], COLORS.oak);
export const CHEST = defineProduct('dalby-3-drawer-chest-of-drawers-100-cm', [100, 45, 80], COLORS.oak);
export const SHOE_CABINET = defineProduct('dalby-2-tier-shoe-cabinet-80-cm', [80, 24, 90], COLORS.oak);

export const BATH = defineProduct('cove-built-in-bathtub-170-cm', [170, 75, 70], COLORS.white);
export const SHOWER = defineProduct('bevel-corner-shower-enclosure-90-cm', [90, 90, 205], COLORS.white);
export const TOILET = defineProduct('axis-close-coupled-toilet', [38, 66, 80], COLORS.white);
export const BASIN = defineProduct('facet-pedestal-basin-55-cm', [55, 44, 100], COLORS.white);
export const MIRROR = defineProduct('jora-round-mirror-60-cm', [60, 3, 60], COLORS.oak, 115);

export const SMALL_DESK = defineProduct('tove-writing-desk-120-cm', [120, 60, 75], COLORS.oak);
export const DESK = defineProduct('tove-writing-desk-140-cm', [140, 70, 75], COLORS.oak);
export const OFFICE_CHAIR = defineProduct('arden-office-chair', [64, 63, 96], COLORS.denim);
export const MEETING_TABLE = defineProduct('delta-ash-meeting-table-seats-8', [240, 110, 74], COLORS.oak);
export const CUPBOARD = defineProduct('cadence-2-door-office-cupboard-100-cm', [100, 42, 110], COLORS.white);

export const BALCONY_TABLE = defineProduct('facet-round-metal-balcony-table', [64, 64, 72], COLORS.white);
export const GARDEN_TABLE = defineProduct('coral-teak-garden-table-seats-4', [150, 90, 74], COLORS.teak);
export const GARDEN_CHAIR = defineProduct('beacon-slat-back-teak-garden-chair', [47, 53, 86], COLORS.teak);
export const SUN_LOUNGER = defineProduct('inlet-teak-sun-lounger', [68, 198, 78], COLORS.teak);
