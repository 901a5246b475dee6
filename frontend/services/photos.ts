import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ActionCrop } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import type { LocalPhoto, PhotoFile } from '@/types/photo';

/** More than the server's detectors read, so that a crop of part of the photo stays sharp. */
const MAX_PHOTO_SIDE_PX = 2560;
const JPEG_QUALITY = 0.9;
/** These can be transparent. As JPEG, a plan's black lines could end up on a black ground. */
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

export interface PhotoConversion {
  /** Clockwise. */
  rotationDeg?: number;
  /** In pixels of the upright photo, before the rotation. */
  crop?: ActionCrop['crop'];
}

export interface Photos {
  /** Opens the system's camera, which needs the camera permission. Resolves to `null` if cancelled. */
  takePhoto(): Promise<PhotoFile | null>;
  /** Opens the system's photo picker, which needs no permission. Resolves to `null` if cancelled. */
  pickPhoto(): Promise<PhotoFile | null>;
  /** Re-encodes any format that the device decodes, HEIC included, and drops its metadata. */
  convertPhoto(file: PhotoFile, conversion?: PhotoConversion): Promise<LocalPhoto>;
  readPhoto(uri: string): Promise<ArrayBuffer>;
}

function getPickedFile({ assets }: ImagePickerResult): PhotoFile | null {
  return assets?.[0] ?? null;
}

async function convertPhoto(
  { uri, mimeType = '' }: PhotoFile,
  { rotationDeg, crop }: PhotoConversion = {},
): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop(crop);
  if (rotationDeg) context.rotate(rotationDeg);
  const fullImage = await context.renderAsync();
  const ratio = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(fullImage.width, fullImage.height));
  const image = await context.resize({ width: Math.round(fullImage.width * ratio) }).renderAsync();
  const format = TRANSPARENT_MIME_TYPES.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const photo = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay in memory until garbage collection.
  for (const sharedObject of [context, fullImage, image]) sharedObject.release();
  return { uri: photo.uri, mimeType: `image/${format}`, width: photo.width, height: photo.height };
}

export const devicePhotos: Photos = {
  takePhoto: () => launchCameraAsync({ mediaTypes: 'images' }).then(getPickedFile),
  pickPhoto: () => launchImageLibraryAsync({ mediaTypes: 'images' }).then(getPickedFile),
  convertPhoto,
  readPhoto: async (uri) => new File(uri).arrayBuffer(),
};
