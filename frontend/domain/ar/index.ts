export { ArSession, RETICLE_RADIUS_POINTS, type TrackingStatus } from './ArSession';
export { getCameraRotation } from './attitude';
export * from './dimensionLines';
export { getFocalLength, getVerticalFieldOfViewDeg } from './fieldOfView';
export * from './phoneHeight';
export * from './pieces';
export { getBearingDeg, type Placement } from './placement';
