import axios from 'axios';

/** A photo of a few megabytes takes longer than an API call on a slow connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** Sends no credentials, since `url` is signed and belongs to the media store. Rejects with axios's error. */
export async function uploadBytes(url: string, bytes: ArrayBuffer): Promise<void> {
  await axios.put(url, bytes, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
