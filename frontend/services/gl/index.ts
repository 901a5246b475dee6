export { ContactShadows, createOcclusionMaterial, type Footprint } from './ContactShadows';
export { createShadowGround, Daylight } from './Daylight';
export { GlRenderer } from './GlRenderer';
export { GlStage, type CapturedFrame, type Frame, type ViewSize } from './GlStage';
export { GroundedPiece } from './GroundedPiece';
export { ModelCache } from './ModelCache';
export { ProductMesh, type ItemSize } from './ProductMesh';
export type { ProductModel } from './productModel';
export { releaseGpuObjects } from './releaseGpuObjects';
