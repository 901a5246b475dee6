import { toBlob } from 'html-to-image';

import type { Capture } from '@/services/capture';

export const previewCapture: Capture = {
  // A page cannot print itself to a file, so the result is the HTML.
  printPdf: async (html) => new Blob([html]).arrayBuffer(),
  async captureView(view) {
    const blob = await toBlob(view as unknown as HTMLElement, { skipFonts: true });
    if (!blob) throw new Error('The view has no size');
    return blob.arrayBuffer();
  },
  captureGlFrame: async (gl) => (gl.canvas as HTMLCanvasElement).toDataURL(),
};
