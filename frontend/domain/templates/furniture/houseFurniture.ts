import type { TemplateItem } from './furnishPlan';
import * as products from './products';

export const HOUSE_FURNITURE: readonly TemplateItem[] = [
  // Living room
  { ...products.LARGE_RUG, center: [225, 680], rotationDeg: 90 },
  { ...products.SOFA, center: [350, 680], rotationDeg: 90 },
  { ...products.COFFEE_TABLE, center: [205, 680], rotationDeg: 90 },
  { ...products.ARMCHAIR, center: [190, 850], rotationDeg: 195 },
  { ...products.FLOOR_LAMP, center: [350, 535] },
  { ...products.SIDE_TABLE, center: [350, 820] },
  { ...products.BOOKCASE, wall: [1, 545] },
  { ...products.BOOKCASE, wall: [1, 815] },
  { ...products.PLANT, center: [250, 995] },
  // Kitchen
  { ...products.BASE_CABINET, wall: [40, 1] },
  { ...products.DRAWER_CABINET, wall: [100, 1] },
  { ...products.SINK, wall: [160, 1] },
  { ...products.DISHWASHER, wall: [220, 1] },
  { ...products.BASE_CABINET, wall: [280, 1] },
  { ...products.DRAWER_CABINET, wall: [1, 100] },
  { ...products.BASE_CABINET, wall: [1, 160] },
  { ...products.DRAWER_CABINET, wall: [1, 220] },
  { ...products.OVEN, wall: [1, 280] },
  { ...products.FRIDGE, wall: [1, 340] },
  { ...products.ISLAND, center: [225, 265], rotationDeg: 180 },
  // Dining room
  { ...products.DINING_TABLE, center: [490, 170] },
  { ...products.CHAIR, center: [455, 120] },
  { ...products.CHAIR, center: [525, 120] },
  { ...products.CHAIR, center: [455, 220], rotationDeg: 180 },
  { ...products.CHAIR, center: [525, 220], rotationDeg: 180 },
  { ...products.CHAIR, center: [405, 170], rotationDeg: 270 },
  { ...products.CHAIR, center: [575, 170], rotationDeg: 90 },
  // Main bedroom
  { ...products.QUEEN_BED, wall: [1079, 150] },
  { ...products.NIGHTSTAND, wall: [1079, 43] },
  { ...products.TABLE_LAMP, wall: [1079, 43] },
  { ...products.NIGHTSTAND, wall: [1079, 257] },
  { ...products.TABLE_LAMP, wall: [1079, 257] },
  { ...products.WARDROBE, wall: [661, 85] },
  { ...products.CHEST, wall: [661, 215] },
  // Bedroom
  { ...products.DOUBLE_BED, wall: [1079, 877] },
  { ...products.NIGHTSTAND, wall: [1079, 779] },
  { ...products.TABLE_LAMP, wall: [1079, 779] },
  { ...products.SMALL_WARDROBE, wall: [661, 900] },
  // Bathroom
  { ...products.BATH, wall: [1079, 570] },
  { ...products.TOILET, wall: [962, 659] },
  { ...products.BASIN, wall: [900, 659] },
  { ...products.MIRROR, wall: [900, 659] },
  // Utility
  { ...products.WASHING_MACHINE, wall: [859, 625] },
  { ...products.BASE_CABINET, wall: [859, 565] },
  // Hall
  { ...products.SHOE_CABINET, wall: [659, 850] },
  // Terrace
  { ...products.GARDEN_TABLE, center: [530, -125] },
  { ...products.GARDEN_CHAIR, center: [495, -175] },
  { ...products.GARDEN_CHAIR, center: [565, -175] },
  { ...products.GARDEN_CHAIR, center: [495, -75], rotationDeg: 180 },
  { ...products.GARDEN_CHAIR, center: [565, -75], rotationDeg: 180 },
  { ...products.SUN_LOUNGER, center: [115, -190], rotationDeg: 270 },
  { ...products.TALL_PLANT, center: [45, -50] },
];
