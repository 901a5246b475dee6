import { expect } from '@playwright/test';

import type { Phone } from './phone';

interface OutboxEntry {
  action: 'shareLink' | 'copyText' | 'shareFile' | 'saveImageToGallery';
  name: string;
  url: string;
}

/** Waits for the next thing that the app hands to another app, and removes it from the preview's outbox. */
export async function takeOutboxEntry({ page }: Phone, action: OutboxEntry['action']): Promise<OutboxEntry> {
  const handle = await page.waitForFunction(() =>
    (window as { previewOutbox?: OutboxEntry[] }).previewOutbox?.shift(),
  );
  const entry = (await handle.jsonValue()) as OutboxEntry;
  expect(entry.action).toBe(action);
  return entry;
}

export async function takeOutboxFile(
  phone: Phone,
  action: 'shareFile' | 'saveImageToGallery',
): Promise<{ name: string; content: Buffer }> {
  const { name, url } = await takeOutboxEntry(phone, action);
  const dataUrl = await phone.page.evaluate(async (blobUrl) => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(blobUrl)).blob());
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return reader.result as string;
  }, url);
  return { name, content: Buffer.from(dataUrl.split(',')[1], 'base64') };
}
