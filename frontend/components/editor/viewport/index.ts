export { DimensionLine, type DimensionLineProps } from './DimensionLine';
export { Handle, type HandleProps } from './Handle';
export { PlanView, type PlanViewHandle, type PlanViewProps } from './PlanView';
export { ScaleBar } from './ScaleBar';
export { ShapeOverlay } from './ShapeOverlay';
export { useViewport, type Viewport } from './useViewport';
export { ItemHandle } from './ItemHandle';
export { LabelLayer } from './LabelLayer';
export { StaticTracingImage } from './TracingImage';
