export { selectHasStorageFailure, selectIsOnline, type PlanListKind } from './syncSlice';
export { followPlan, loadPlan, refreshPlans, retainPlan, savePlans } from './syncThunks';
