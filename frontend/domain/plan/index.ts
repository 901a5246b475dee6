export { applyChangeSet, createChangeSet, diffPlans, isChangeSetEmpty } from './changeSet';
export * from './entities';
export { areOpeningsEqual, areRoomsEqual, areWallsEqual } from './entityEquality';
export type * from './types';
export * from './wall';
