import { format } from 'date-fns/format';

import { createFill, createStroke, getScaleBarStep, type ViewSize } from '@/domain/drawing';
import { getIndoorAreaCm2 } from '@/domain/edits';
import { formatArea } from '@/domain/units';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

import { createText, getRectangle, INK, type Marks, type PageText } from './page';
import { getBodyBounds } from './pageLayout';

export interface ExportSubject {
  plan: Plan;
  products: ProductIndex;
  name: string;
  units: Units;
  dateMs: number;
  hasFooter: boolean;
}

export const FOOTER_TEXT = 'Made with Roomwright · Not for commercial use';

const NOTE_WIDTH = 200;
const SCALE_BAR_SPACE = 270;
const SCALE_BAR_HEIGHT = 6;
/** On paper the bar is this many times as long as the editor's. */
const SCALE_BAR_LENGTH_RATIO = 2.5;
const FIRST_LINE_OFFSET = 26;
const SECOND_LINE_OFFSET = 50;
const FOOTER_OFFSET = 72;

function describePlan({ plan, units, dateMs }: ExportSubject): string {
  const areaCm2 = getIndoorAreaCm2(plan);
  const date = format(dateMs, 'd MMMM yyyy');
  return areaCm2 > 0 ? `${formatArea(areaCm2, units)} inside the walls · ${date}` : date;
}

/** `notes` are the two lines at the right. */
export function drawTitleBlock(subject: ExportSubject, pageSize: ViewSize, notes: [string, string]): Marks {
  const { minX: left, maxX: right, maxY: top } = getBodyBounds(pageSize);
  const maxWidth = right - left - NOTE_WIDTH - SCALE_BAR_SPACE;
  const secondary = { fontSize: 12, color: INK.secondary };
  const texts: PageText[] = [
    createText(
      subject.name,
      { x: left, y: top + FIRST_LINE_OFFSET },
      { fontSize: 24, isBold: true, maxWidth },
    ),
    createText(describePlan(subject), { x: left, y: top + SECOND_LINE_OFFSET }, secondary),
    createText(
      notes[0],
      { x: right, y: top + FIRST_LINE_OFFSET },
      { align: 'right', fontSize: 16, isBold: true },
    ),
    createText(notes[1], { x: right, y: top + SECOND_LINE_OFFSET }, { ...secondary, align: 'right' }),
  ];
  if (subject.hasFooter) {
    const position = { x: pageSize.width / 2, y: top + FOOTER_OFFSET };
    texts.push(createText(FOOTER_TEXT, position, { ...secondary, align: 'center', fontSize: 11 }));
  }
  return { shapes: [createFill([getRectangle(left, top, right - left, 1.5)], INK.text)], texts };
}

/** In the middle of the title block. `scale` is in page units per centimetre. */
export function drawScaleBar(pageSize: ViewSize, scale: number, units: Units): Marks {
  const { maxX, maxY } = getBodyBounds(pageSize);
  const { lengthCm, text } = getScaleBarStep(scale / SCALE_BAR_LENGTH_RATIO, units);
  const width = lengthCm * scale;
  const left = maxX - NOTE_WIDTH - (SCALE_BAR_SPACE + width) / 2;
  const top = maxY + FIRST_LINE_OFFSET - SCALE_BAR_HEIGHT / 2;
  const outline = getRectangle(left, top, width, SCALE_BAR_HEIGHT);
  const y = maxY + SECOND_LINE_OFFSET - SCALE_BAR_HEIGHT;
  const options = { align: 'center', fontSize: 11, color: INK.secondary } as const;
  return {
    shapes: [
      createFill([getRectangle(left, top, width / 2, SCALE_BAR_HEIGHT)], INK.text),
      createStroke([[...outline, outline[0]]], INK.text, { widthPx: 0.8 }),
    ],
    texts: [createText('0', { x: left, y }, options), createText(text, { x: left + width, y }, options)],
  };
}
