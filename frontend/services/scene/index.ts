export { PlanStage, type ModelCounts, type StageContent } from './PlanStage';
export { SceneTouchHandler } from './SceneTouchHandler';
