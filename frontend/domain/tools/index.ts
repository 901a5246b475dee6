export { getTapePill, layoutLivePills, type LivePill } from './preview/livePills';
export { getLoupePosition, LOUPE_RADIUS_PX } from './preview/loupePosition';
export { drawDragPreview, drawItemDrag, drawTape } from './preview/previewShapes';
export * from './toolMachine';
export { getEdgeScrollVelocity } from './touches/edgeScroll';
export * from './touches/panVelocity';
export * from './touches/touchRecognizer';
export type * from './types';
