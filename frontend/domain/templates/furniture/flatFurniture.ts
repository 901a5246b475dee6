import type { TemplateItem } from './furnishPlan';
import * as products from './products';

export const FLAT_FURNITURE: readonly TemplateItem[] = [
  // Living room
  { ...products.RUG, center: [190, 200] },
  { ...products.SOFA, wall: [1, 200] },
  { ...products.ROUND_COFFEE_TABLE, center: [190, 200] },
  { ...products.ARMCHAIR, center: [305, 112], rotationDeg: 60 },
  { ...products.FLOOR_LAMP, center: [40, 45] },
  { ...products.SIDE_TABLE, center: [35, 340] },
  { ...products.TV_STAND, wall: [459, 215] },
  { ...products.TELEVISION, wall: [459, 215] },
  { ...products.PLANT, center: [420, 45] },
  // Kitchen
  { ...products.ROUND_TABLE, center: [125, 565] },
  { ...products.CHAIR, center: [125, 505] },
  { ...products.CHAIR, center: [185, 565], rotationDeg: 90 },
  { ...products.CHAIR, center: [125, 625], rotationDeg: 180 },
  { ...products.CHAIR, center: [65, 565], rotationDeg: 270 },
  { ...products.BASE_CABINET, wall: [40, 899] },
  { ...products.DRAWER_CABINET, wall: [100, 899] },
  { ...products.SINK, wall: [160, 899] },
  { ...products.DISHWASHER, wall: [220, 899] },
  { ...products.BASE_CABINET, wall: [280, 899] },
  { ...products.DRAWER_CABINET, wall: [319, 800] },
  { ...products.OVEN, wall: [319, 740] },
  { ...products.BASE_CABINET, wall: [319, 680] },
  { ...products.FRIDGE, wall: [319, 620] },
  // Main bedroom
  { ...products.QUEEN_BED, wall: [819, 145] },
  { ...products.NIGHTSTAND, wall: [819, 38] },
  { ...products.TABLE_LAMP, wall: [819, 38] },
  { ...products.NIGHTSTAND, wall: [819, 252] },
  { ...products.TABLE_LAMP, wall: [819, 252] },
  { ...products.WARDROBE, wall: [461, 85] },
  // Bedroom
  { ...products.SINGLE_BED, wall: [819, 840] },
  { ...products.NIGHTSTAND, wall: [819, 765] },
  { ...products.SMALL_WARDROBE, wall: [461, 840] },
  { ...products.SMALL_DESK, wall: [750, 601] },
  { ...products.SHELL_CHAIR, center: [750, 670], rotationDeg: 180 },
  // Bathroom
  { ...products.BATH, wall: [819, 470] },
  { ...products.TOILET, wall: [697, 381] },
  { ...products.BASIN, wall: [633, 381] },
  { ...products.MIRROR, wall: [633, 381] },
  // Hall
  { ...products.SHOE_CABINET, wall: [321, 740] },
  // Balcony
  { ...products.BALCONY_TABLE, center: [360, -90] },
  { ...products.GARDEN_CHAIR, center: [305, -90], rotationDeg: 270 },
  { ...products.GARDEN_CHAIR, center: [415, -90], rotationDeg: 90 },
  { ...products.PLANT, center: [36, -124] },
];
