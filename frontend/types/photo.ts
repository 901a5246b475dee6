/** An upright JPEG file on this device. Its size is in pixels. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}
