export * from './objectIds';
export * from './objectText';
export * from './objectWidth';
export * from './photoCrop';
