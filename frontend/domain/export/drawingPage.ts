import { drawPlan, type ViewSize } from '@/domain/drawing';

import { combineMarks, createLayer, type Page } from './page';
import { getCenteredTransform, requireContentBounds } from './pageLayout';
import { drawPlanMarks } from './planMarks';
import { drawScaleBar, drawTitleBlock, type ExportSubject } from './titleBlock';

/** The dimensioned plan at `scale` page units per centimetre, over its title block. */
export function createDrawingPage(
  subject: ExportSubject,
  pageSize: ViewSize,
  scale: number,
  notes: [string, string],
): Page {
  const { plan, products, units } = subject;
  const transform = getCenteredTransform(plan, pageSize, scale);
  const { offsetX, offsetY } = transform;
  const planMarks = drawPlanMarks(plan, units, scale);
  const frame = combineMarks([
    drawTitleBlock(subject, pageSize, notes),
    drawScaleBar(pageSize, scale, units),
  ]);
  return {
    ...pageSize,
    layers: [
      createLayer(drawPlan(plan, { products, textureBounds: requireContentBounds(plan) }), transform),
      createLayer(planMarks.shapes, { scale: 1, offsetX, offsetY }),
      createLayer(frame.shapes),
    ],
    texts: [
      ...planMarks.texts.map((text) => ({ ...text, x: text.x + offsetX, y: text.y + offsetY })),
      ...frame.texts,
    ],
  };
}
