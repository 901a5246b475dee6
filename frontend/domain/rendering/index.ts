export * from './applyColors';
export * from './cameraObstacles';
export * from './pictureView';
export * from './studioText';
export * from './suggestedView';
