import { getBounds } from '@/domain/geometry';
import type { CropCorners } from '@/domain/photo';
import type { LocalPhoto } from '@/types/photo';

export interface PixelCrop {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

/** Whole pixels that lie inside the photo, as the native cropper requires. */
export function getPixelCrop({ width, height }: LocalPhoto, corners: CropCorners): PixelCrop {
  const { minX, minY, maxX, maxY } = getBounds(corners);
  const originX = Math.round(minX * width);
  const originY = Math.round(minY * height);
  return {
    originX,
    originY,
    width: Math.round(maxX * width) - originX,
    height: Math.round(maxY * height) - originY,
  };
}
