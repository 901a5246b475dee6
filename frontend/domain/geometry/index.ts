export * from './angle';
export * from './bounds';
export * from './number';
export * from './polygon';
export * from './segment';
export type * from './types';
export * from './vector';
