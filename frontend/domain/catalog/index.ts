export * from './assets';
export * from './eviction';
export * from './offlineSearch';
export * from './productText';
