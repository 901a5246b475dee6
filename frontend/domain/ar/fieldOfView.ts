import { MathUtils } from 'three';

export interface ScreenSize {
  width: number;
  height: number;
}

/** expo-camera previews the whole 4:3 sensor on both platforms, scaled to cover its view. */
const FEED_ASPECT_RATIO = 4 / 3;
/** expo-camera reports no lens data. This is a 26 mm-equivalent lens, the usual main camera. */
const FEED_LONG_SIDE_ANGLE_DEG = 67;

/** The distance, in screen points, from the lens to the picture as it is shown. */
export function getFocalLength({ width, height }: ScreenSize): number {
  const feedLongSide = Math.max(width, height, Math.min(width, height) * FEED_ASPECT_RATIO);
  return feedLongSide / 2 / Math.tan(MathUtils.degToRad(FEED_LONG_SIDE_ANGLE_DEG / 2));
}

/** The angle that remains between the screen's top and bottom edges after the crop. */
export function getVerticalFieldOfViewDeg(screenSize: ScreenSize): number {
  return MathUtils.radToDeg(2 * Math.atan(screenSize.height / 2 / getFocalLength(screenSize)));
}
