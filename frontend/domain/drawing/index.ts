export * from './detailRegion';
export { getDoorSwingPolygons } from './doorSymbol';
export { drawItemOutline, drawItemPreview, drawItemWarnings, drawWarningMarks } from './drawItems';
export * from './drawPlan';
export * from './drawPreview';
export * from './drawSelection';
export { drawFloorSample } from './floor';
export * from './grid';
export { getClearanceLabels } from './labels/clearanceLabels';
export {
  createPillDimension,
  createPlainDimension,
  getDimensionPath,
  type DimensionOptions,
} from './labels/dimension';
export { getDistanceLabelSide } from './labels/distanceLabels';
export { findLabelAt, getLabelCenter } from './labels/findLabelAt';
export * from './labels/layoutLabels';
export type { ClearanceLabel, Dimension, Label, LabelBox, LengthLabel, RoomLabel } from './labels/types';
export { estimateTextWidthPx, getRoomLabelFonts, LABEL_FONTS, LOCK_MARK_WIDTH_PX } from './labels/typography';
export * from './overlayShapes';
export * from './scaleBar';
export * from './selectionGeometry';
export * from './shapeRuns';
export { getStrokeOpacity } from './shape';
export type { ColorRole, FillShape, Shape, ShapeColor, StrokeShape } from './shape';
export { getStrokeProps } from './strokeProps';
export * from './thumbnail';
export * from './viewTransform';
