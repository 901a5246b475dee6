export { useModelCache } from './useModelCache';
export { useProductModel, type ProductModelState } from './useProductModel';
export { useOpenScene } from './useOpenScene';
export { usePlanStage, type PlanStageState } from './usePlanStage';
export { useSceneGesture } from './useSceneGesture';
export { useSceneInset } from './useSceneInset';
