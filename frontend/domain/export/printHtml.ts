import { escape as escapeHtml } from 'html-escaper';

import { getStrokeProps, type Shape, type ViewSize } from '@/domain/drawing';

import type { Page, PageLayer, PageText } from './page';

const TEXT_ANCHORS: Record<PageText['align'], string> = { left: 'start', center: 'middle', right: 'end' };
/** From the middle of a line of text to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;
/** Page units of blank margin that are left off, so that rounding cannot push a page onto a second sheet. */
const BOTTOM_TRIM = 12;

function renderShape(shape: Shape, scale: number): string {
  const color = escapeHtml(shape.color);
  if (shape.type === 'fill')
    return `<path d="${shape.path}" fill="${color}" fill-opacity="${shape.opacity}"/>`;
  const { strokeWidth, strokeOpacity, strokeDasharray } = getStrokeProps(shape, scale);
  if (strokeWidth === 0) return '';
  return (
    `<path d="${shape.path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" ` +
    `stroke-opacity="${strokeOpacity}" stroke-dasharray="${strokeDasharray ?? 'none'}"/>`
  );
}

function renderLayer({ shapes, transform: { scale, offsetX, offsetY } }: PageLayer): string {
  const paths = shapes.map((shape) => renderShape(shape, scale)).join('');
  return `<g transform="matrix(${scale} 0 0 ${scale} ${offsetX} ${offsetY})">${paths}</g>`;
}

function renderText({ text, x, y, align, fontSize, isBold, color, angleDeg }: PageText): string {
  return (
    `<text transform="translate(${x} ${y}) rotate(${angleDeg})" y="${fontSize * BASELINE_OFFSET_RATIO}" ` +
    `text-anchor="${TEXT_ANCHORS[align]}" font-size="${fontSize}" font-weight="${isBold ? 600 : 400}" ` +
    `fill="${escapeHtml(color)}">${escapeHtml(text)}</text>`
  );
}

function renderPage({ width, height, layers, texts }: Page): string {
  const content = layers.map(renderLayer).join('') + texts.map(renderText).join('');
  return `<svg viewBox="0 0 ${width} ${height - BOTTOM_TRIM}">${content}</svg>`;
}

/**
 * A document for a printer with no margins. Each page fills the paper's width and uses no physical CSS unit,
 * because WebKit and Chromium print a CSS millimetre at different sizes.
 */
export function createPrintHtml(title: string, pages: readonly Page[], sizePt: ViewSize): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${sizePt.width}pt ${sizePt.height}pt; margin: 0; }
body { margin: 0; font-family: -apple-system, system-ui, sans-serif; }
svg { display: block; width: 100%; stroke-linejoin: round; }
svg + svg { page-break-before: always; }
text { white-space: pre; unicode-bidi: plaintext; text-rendering: geometricPrecision; }
</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
