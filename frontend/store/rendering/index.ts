export * from './renderingApi';
