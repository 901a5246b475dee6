import type { components } from './api.generated';
import type { Product, ProductChoice } from './catalog';

export type ArLinks = components['schemas']['ArLinks'];
export type ArLinksRequest = components['schemas']['ArLinksRequest'];

/** A product at one size, colour and variant. */
export type ArPiece = ProductChoice & Pick<Product, 'widthCm' | 'depthCm' | 'heightCm'>;

/**
 * The rotation from the device's axes (x right, y to its top, z out of the screen) to a frame whose z
 * points against gravity: `yawRad` about z, then `pitchRad` about the new x, then `rollRad` about the new y.
 */
export interface DeviceAttitude {
  yawRad: number;
  pitchRad: number;
  rollRad: number;
  /** How far the device is turned anticlockwise from its natural orientation when the content is upright. */
  screenRotationDeg: number;
}
