export * from './crop';
export * from './photoLayout';
export * from './scaleLine';
export * from './tracing';
export * from './importText';
