import { File } from 'expo-file-system';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { printToFileAsync } from 'expo-print';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Turns what the app draws into files. */
export interface Capture {
  /** A PDF without margins. `pageSize` is in whole points. */
  printPdf(html: string, pageSize: { width: number; height: number }): Promise<ArrayBuffer>;
  /** A PNG of a mounted view, on screen or not, at the device's pixel ratio. */
  captureView(view: View): Promise<ArrayBuffer>;
  /** The URI of a PNG of what was drawn since the context's last presented frame. */
  captureGlFrame(gl: ExpoWebGLRenderingContext): Promise<string>;
}

async function takeTemporaryFile(uri: string): Promise<ArrayBuffer> {
  const file = new File(uri);
  const bytes = await file.arrayBuffer();
  file.delete();
  return bytes;
}

export const deviceCapture: Capture = {
  async printPdf(html, pageSize) {
    // Android's WebView otherwise scales text by the system's font size.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    return takeTemporaryFile(uri);
  },
  async captureView(view) {
    // iOS's default strategy draws only what is on screen, and its result is a path with no scheme.
    const location = await captureRef(view, { format: 'png', useRenderInContext: true });
    return takeTemporaryFile(location.replace(/^\//, 'file:///'));
  },
  captureGlFrame: async (gl) => (await GLView.takeSnapshotAsync(gl, { format: 'png' })).localUri,
};
