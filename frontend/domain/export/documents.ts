import { drawThumbnail, type ViewSize } from '@/domain/drawing';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { createDrawingPage } from './drawingPage';
import { combineMarks, createLayer, type Page } from './page';
import { getFitScale, getPaperLayout, type PaperLayout } from './pageLayout';
import { PAGE_UNITS_PER_PAPER_CM, toPageSize } from './paper';
import { layoutSchedules } from './scheduleLayout';
import { createSchedules } from './schedules';
import { drawTitleBlock, type ExportSubject } from './titleBlock';

/** The drawing, true to scale, and then the tables. */
export function createPrintPages(subject: ExportSubject, layout: PaperLayout): Page[] {
  const { paperName, sizePt, scaleDenominator } = layout;
  const pageSize = toPageSize(sizePt);
  const scheduleMarks = layoutSchedules(createSchedules(subject), pageSize);
  const pageCount = scheduleMarks.length + 1;
  const drawingPage = createDrawingPage(subject, pageSize, PAGE_UNITS_PER_PAPER_CM / scaleDenominator, [
    `1:${scaleDenominator} on ${paperName}`,
    `Print at 100% · Page 1 of ${pageCount}`,
  ]);
  const schedulePages = scheduleMarks.map((marks, index) => {
    const titleBlock = drawTitleBlock(subject, pageSize, ['Lists', `Page ${index + 2} of ${pageCount}`]);
    const { shapes, texts } = combineMarks([marks, titleBlock]);
    return { ...pageSize, layers: [createLayer(shapes)], texts };
  });
  return [drawingPage, ...schedulePages];
}

/** The drawing as large as its page allows. A picture has no physical size, so only its scale bar gives the scale. */
export function createPicturePage(subject: ExportSubject): Page {
  const pageSize = toPageSize(getPaperLayout(subject.plan, 'A4').sizePt);
  const scale = getFitScale(subject.plan, pageSize);
  return createDrawingPage(subject, pageSize, scale, ['Floor plan', 'Lengths are inside the walls']);
}

/** The plan without labels, as on its card. */
export function createThumbnailPage(plan: Plan, products: ProductIndex, size: ViewSize): Page {
  const { shapes, transform } = drawThumbnail(plan, size, products);
  return { ...size, layers: [createLayer(shapes, transform)], texts: [] };
}
