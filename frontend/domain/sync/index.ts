export { recordConflict, type Conflict } from './conflict';
export { getCopyName } from './copyName';
export { describeConflict } from './describeConflict';
export * from './history';
export { advanceReplica, applyLiveChange } from './liveChange';
export * from './replica';
export { revertStep } from './revertStep';
export { stampChanges } from './stampChanges';
export { takeBatch } from './takeBatch';
