export { MediaImage } from './MediaImage';
