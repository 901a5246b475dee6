export { formatEditDate, getDaysUntilPurge } from './planDates';
export { filterPlansByName, sortPlans, type PlanSortOrder } from './planOrder';
export { findPlanNameError, getUnusedPlanName, normalizePlanName } from './planNames';
