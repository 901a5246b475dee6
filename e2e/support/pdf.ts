import type { Browser } from '@playwright/test';

const MM_PER_POINT = 25.4 / 72;

export interface PrintedPage {
  widthMm: number;
  text: string;
  /** The extent on paper of each filled or stroked path. */
  pathSizesMm: { width: number; height: number }[];
  imageCount: number;
}

/** Prints as Android's WebView does for expo-print: Chromium, on the document's paper, with no margins. */
export async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

export async function readPdf(pdf: Buffer): Promise<{ title: string; pages: PrintedPage[] }> {
  const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages: PrintedPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { fnArray, argsArray } = await page.getOperatorList();
    const matrices = [[1, 0, 0, 1, 0, 0]];
    const pathSizesMm: PrintedPage['pathSizesMm'] = [];
    fnArray.forEach((operator, index) => {
      const matrix = matrices[0];
      if (operator === OPS.save) matrices.unshift(matrix);
      if (operator === OPS.restore) matrices.shift();
      if (operator === OPS.transform) matrices[0] = Util.transform(matrix, argsArray[index]);
      if (operator === OPS.constructPath && argsArray[index][2]) {
        const [minX, minY, maxX, maxY] = argsArray[index][2];
        pathSizesMm.push({
          width: Math.abs((maxX - minX) * matrix[0]) * MM_PER_POINT,
          height: Math.abs((maxY - minY) * matrix[3]) * MM_PER_POINT,
        });
      }
    });
    const { items } = await page.getTextContent();
    pages.push({
      widthMm: page.view[2] * MM_PER_POINT,
      text: items.map((item) => ('str' in item ? item.str : '')).join(''),
      pathSizesMm,
      imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
    });
  }
  const { info } = await document.getMetadata();
  return { title: (info as { Title: string }).Title, pages };
}
