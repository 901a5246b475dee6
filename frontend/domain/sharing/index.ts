export * from './sharingText';
