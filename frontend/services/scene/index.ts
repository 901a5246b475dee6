export { PlanStage, type StageContent, type StageListener } from './PlanStage';
export { SceneTouchHandler } from './SceneTouchHandler';
