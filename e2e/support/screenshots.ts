import type { Page } from '@playwright/test';

import type { Phone } from './phone';

const SETTLE_TIMEOUT_MS = 400;
const LARGE_TEXT_SCALE = 1.3;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** A browser has no system font scale, so this scales the text that is on screen now. Icons keep their size. */
function scaleText(page: Page, scale: number | null): Promise<void> {
  return page.evaluate((textScale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] *, input')];
    // Nested text inherits its size, so every size is read before any is written.
    const measurements = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      if (fontFamily.includes('ionicons')) continue;
      const factor = textScale ?? 1 / Number(element.dataset.textScale ?? 1);
      element.dataset.textScale = String(textScale ?? 1);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}

async function saveWithLargeText(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, fileName);
  await scaleText(page, null);
}

/** Saves `screenshots/<name>.png` and `<name>-dark.png`. */
export async function captureScreenshot({ page }: Phone, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** As `captureScreenshot`, and also on a small phone, on a tablet and with large text. */
export async function captureAllSizes(phone: Phone, name: string): Promise<void> {
  await captureScreenshot(phone, name);
  for (const size of ['small', 'tablet'] as const) {
    await phone.setScreenSize(size);
    await saveScreenshot(phone.page, `${name}-${size}`);
  }
  await phone.setScreenSize('regular');
  await saveWithLargeText(phone.page, `${name}-large-text`);
}

/** The tightest case: large text on a small phone. */
export async function captureSmallWithLargeText(phone: Phone, name: string): Promise<void> {
  await phone.setScreenSize('small');
  await saveWithLargeText(phone.page, `${name}-small-large-text`);
  await phone.setScreenSize('regular');
}
