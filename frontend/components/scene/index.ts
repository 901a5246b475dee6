export { GlSurface } from './GlSurface';
