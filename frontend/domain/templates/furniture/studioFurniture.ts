import type { TemplateItem } from './furnishPlan';
import * as products from './products';

export const STUDIO_FURNITURE: readonly TemplateItem[] = [
  // Living room
  { ...products.DOUBLE_BED, wall: [1, 140] },
  { ...products.NIGHTSTAND, wall: [1, 42] },
  { ...products.TABLE_LAMP, wall: [1, 42] },
  { ...products.NIGHTSTAND, wall: [1, 238] },
  { ...products.WARDROBE, wall: [85, 439] },
  { ...products.SMALL_RUG, center: [390, 155], rotationDeg: 90 },
  { ...products.SMALL_SOFA, wall: [539, 155] },
  { ...products.ROUND_COFFEE_TABLE, center: [378, 155] },
  { ...products.FLOOR_LAMP, center: [502, 38] },
  { ...products.PLANT, center: [270, 42] },
  { ...products.BISTRO_TABLE, center: [440, 345] },
  { ...products.CHAIR, center: [392, 345], rotationDeg: 270 },
  { ...products.CHAIR, center: [488, 345], rotationDeg: 90 },
  // Kitchen
  { ...products.FRIDGE, wall: [539, 470] },
  { ...products.DRAWER_CABINET, wall: [539, 530] },
  { ...products.SINK, wall: [539, 590] },
  { ...products.BASE_CABINET, wall: [539, 650] },
  { ...products.OVEN, wall: [440, 689] },
  { ...products.BASE_CABINET, wall: [380, 689] },
  // Bathroom
  { ...products.SHOWER, wall: [55, 689] },
  { ...products.TOILET, wall: [148, 689] },
  { ...products.BASIN, wall: [1, 485] },
  { ...products.MIRROR, wall: [1, 485] },
];
