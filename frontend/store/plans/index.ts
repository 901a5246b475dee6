export { applyEdit, revertLastStep } from './editThunks';
export { createPlan, deletePlan, duplicatePlan, renamePlan, restorePlan } from './planActions';
export { getPlanName, getReadOnlyReason, getSyncState } from './planRecord';
export { conflictReviewed } from './plansSlice';
export { discardRefusedEdits, saveRefusedEditsAsCopy } from './refusedEdits';
export * from './selectors';
export type * from './types';
