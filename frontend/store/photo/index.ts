export { claimPlanImport, selectCanImportPlan, selectPlanImports } from './planImports';
export { selectTracing } from './tracingSlice';
export { loadTracing, saveTracing } from './tracingThunks';
