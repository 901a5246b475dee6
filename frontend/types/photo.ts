/** An image file on this device. */
export interface PhotoFile {
  uri: string;
  mimeType?: string;
}

/** An upright JPEG or PNG. Its size is in pixels. */
export interface LocalPhoto extends PhotoFile {
  width: number;
  height: number;
}
