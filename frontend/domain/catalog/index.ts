export * from './assets';
export * from './browsing';
export * from './eviction';
export * from './offlineSearch';
export * from './productText';
export * from './sliderScale';
