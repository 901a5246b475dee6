import type { OutgoingFile, Sharing } from '@/services/sharing';

/** What the preview handed to another app. `url` is the link, the copied text or a file's blob URL. */
export interface OutboxEntry {
  action: 'shareLink' | 'copyText' | 'shareFile' | 'saveImageToGallery';
  name: string;
  url: string;
}

const outbox: OutboxEntry[] = [];

function recordEntry(entry: OutboxEntry): void {
  outbox.push(entry);
  // End-to-end tests read this global.
  Object.assign(window, { previewOutbox: outbox });
  console.info(`${entry.action}: ${entry.name} ${entry.url}`);
}

function recordFile(action: OutboxEntry['action'], { name, mimeType, bytes }: OutgoingFile): void {
  // The preview's `printPdf` returns the HTML that a phone would print.
  const type = mimeType === 'application/pdf' ? 'text/html' : mimeType;
  recordEntry({ action, name, url: URL.createObjectURL(new Blob([bytes], { type })) });
}

/** Logs each link and file to the console, from where it can be opened. */
export const previewSharing: Sharing = {
  shareLink: async ({ url, title }) => recordEntry({ action: 'shareLink', name: title, url }),
  copyText: async (text) => recordEntry({ action: 'copyText', name: '', url: text }),
  shareFile: async (file) => recordFile('shareFile', file),
  async saveImageToGallery(file) {
    recordFile('saveImageToGallery', file);
    return 'saved';
  },
};
