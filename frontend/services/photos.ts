import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ActionCrop } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import type { LocalPhoto } from '@/types/photo';

/** More than the server's detectors read, so that a crop of part of the photo stays sharp. */
const MAX_PHOTO_SIDE_PX = 2560;
const JPEG_QUALITY = 0.9;

export interface PhotoConversion {
  /** Clockwise. */
  rotationDeg?: number;
  /** In pixels of the upright photo, before the rotation. */
  crop?: ActionCrop['crop'];
}

export interface Photos {
  /** Opens the system's camera, which needs the camera permission. Resolves to a URI, or `null` if cancelled. */
  takePhoto(): Promise<string | null>;
  /** Opens the system's photo picker, which needs no permission. Resolves to a URI, or `null` if cancelled. */
  pickPhoto(): Promise<string | null>;
  /** Re-encodes any format that the device decodes, HEIC included, and drops its metadata. */
  convertPhoto(uri: string, conversion?: PhotoConversion): Promise<LocalPhoto>;
  readPhoto(uri: string): Promise<ArrayBuffer>;
}

function getPickedUri({ assets }: ImagePickerResult): string | null {
  return assets?.[0].uri ?? null;
}

async function convertPhoto(uri: string, { rotationDeg, crop }: PhotoConversion = {}): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop(crop);
  if (rotationDeg) context.rotate(rotationDeg);
  const fullImage = await context.renderAsync();
  const ratio = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(fullImage.width, fullImage.height));
  const image = await context.resize({ width: Math.ceil(fullImage.width * ratio) }).renderAsync();
  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay in memory until garbage collection.
  for (const sharedObject of [context, fullImage, image]) sharedObject.release();
  return { uri: photo.uri, width: photo.width, height: photo.height };
}

export const devicePhotos: Photos = {
  takePhoto: () => launchCameraAsync({ mediaTypes: 'images' }).then(getPickedUri),
  pickPhoto: () => launchImageLibraryAsync({ mediaTypes: 'images' }).then(getPickedUri),
  convertPhoto,
  readPhoto: async (uri) => new File(uri).arrayBuffer(),
};
