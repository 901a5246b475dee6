export { FloorPreview } from './FloorPreview';
export { PlanThumbnail } from './PlanThumbnail';
export { ShapeCanvas } from './ShapeCanvas';
export { ShapePath } from './ShapePath';
export { getStrokeProps } from './strokeProps';
export { useShapeColor } from './useShapeColor';
