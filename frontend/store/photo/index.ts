export { claimPlanImport, selectCanImportPlan, selectPlanImports } from './planImports';
export { selectTracing } from './tracingSlice';
export { copyTracing, loadTracing, saveTracing } from './tracingThunks';
