export { selectHasStorageFailure, selectIsOnline, type PlanListKind } from './syncSlice';
export { loadPlan, refreshPlans, retainPlan, savePlans } from './syncThunks';
