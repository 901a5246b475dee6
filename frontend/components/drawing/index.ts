export { FloorPreview } from './FloorPreview';
export { PlanThumbnail } from './PlanThumbnail';
export { ShapeCanvas } from './ShapeCanvas';
export { ShapeGroup } from './ShapeGroup';
export { ShapePath } from './ShapePath';
export { getStrokeProps } from '@/domain/drawing';
export { useShapeColor } from './useShapeColor';
