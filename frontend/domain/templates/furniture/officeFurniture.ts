import type { TemplateItem } from './furnishPlan';
import * as products from './products';

export const OFFICE_FURNITURE: readonly TemplateItem[] = [
  // Open office
  { ...products.DESK, center: [150, 125], rotationDeg: 180 },
  { ...products.DESK, center: [290, 125], rotationDeg: 180 },
  { ...products.DESK, center: [150, 195] },
  { ...products.DESK, center: [290, 195] },
  { ...products.OFFICE_CHAIR, center: [150, 80] },
  { ...products.OFFICE_CHAIR, center: [290, 80] },
  { ...products.OFFICE_CHAIR, center: [150, 240], rotationDeg: 180 },
  { ...products.OFFICE_CHAIR, center: [290, 240], rotationDeg: 180 },
  { ...products.DESK, center: [565, 125], rotationDeg: 180 },
  { ...products.DESK, center: [705, 125], rotationDeg: 180 },
  { ...products.DESK, center: [565, 195] },
  { ...products.DESK, center: [705, 195] },
  { ...products.OFFICE_CHAIR, center: [565, 80] },
  { ...products.OFFICE_CHAIR, center: [705, 80] },
  { ...products.OFFICE_CHAIR, center: [565, 240], rotationDeg: 180 },
  { ...products.OFFICE_CHAIR, center: [705, 240], rotationDeg: 180 },
  { ...products.CUPBOARD, wall: [1, 430] },
  { ...products.CUPBOARD, wall: [1, 530] },
  { ...products.CUPBOARD, wall: [625, 579] },
  { ...products.TALL_PLANT, center: [428, 160] },
  // Meeting room
  { ...products.MEETING_TABLE, center: [980, 160] },
  { ...products.SHELL_CHAIR, center: [905, 100] },
  { ...products.SHELL_CHAIR, center: [980, 100] },
  { ...products.SHELL_CHAIR, center: [1055, 100] },
  { ...products.SHELL_CHAIR, center: [905, 220], rotationDeg: 180 },
  { ...products.SHELL_CHAIR, center: [980, 220], rotationDeg: 180 },
  { ...products.SHELL_CHAIR, center: [1055, 220], rotationDeg: 180 },
  { ...products.SIDEBOARD, wall: [1090, 439] },
  // Office
  { ...products.DESK, center: [1050, 560], rotationDeg: 270 },
  { ...products.OFFICE_CHAIR, center: [1100, 560], rotationDeg: 90 },
  { ...products.SHELL_CHAIR, center: [970, 525], rotationDeg: 270 },
  { ...products.SHELL_CHAIR, center: [970, 595], rotationDeg: 270 },
  { ...products.BOOKCASE, wall: [830, 859] },
  { ...products.BOOKCASE, wall: [910, 859] },
  { ...products.TALL_PLANT, center: [1125, 805] },
  // Reception
  { ...products.LOVESEAT, wall: [1, 775] },
  { ...products.DESK, center: [245, 635], rotationDeg: 180 },
  { ...products.OFFICE_CHAIR, center: [245, 590] },
  { ...products.PLANT, center: [322, 818] },
  // Kitchen
  { ...products.BASE_CABINET, wall: [395, 859] },
  { ...products.SINK, wall: [455, 859] },
  { ...products.DISHWASHER, wall: [515, 859] },
  { ...products.FRIDGE, wall: [575, 859] },
  // WC
  { ...products.TOILET, wall: [735, 859] },
  { ...products.BASIN, wall: [665, 859] },
];
