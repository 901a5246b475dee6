import { createFill, createStroke, type ViewSize } from '@/domain/drawing';

import { combineMarks, createText, getRectangle, INK, type Marks } from './page';
import { getBodyBounds } from './pageLayout';
import type { Schedule, ScheduleRow } from './schedules';

const MIN_COLUMN_WIDTH = 640;
const COLUMN_GAP = 48;
const ROW_HEIGHT = 20;
const SWATCH_SIZE = 11;
const SWATCH_SPACE = 17;
const CELL_GAP = 10;
/** Where each cell of a row starts, as fractions of the row's width. The last cell is aligned to the right. */
const CELL_EDGES = [0, 0.4, 0.61, 0.87, 1];

/** `null` is the gap between two tables. */
type Line = (ScheduleRow & { isHeading?: boolean }) | null;

/** Fills columns of `lineCount` lines. A table that continues repeats its heading, which never ends a column. */
function splitIntoColumns(schedules: readonly Schedule[], lineCount: number): Line[][] {
  const columns: Line[][] = [[]];
  for (const { headings, rows } of schedules) {
    const heading = { cells: headings, isHeading: true };
    rows.forEach((row, rowIndex) => {
      const column = columns[columns.length - 1];
      const lines = rowIndex > 0 ? [row] : [...(column.length > 0 ? [null] : []), heading, row];
      if (column.length + lines.length <= lineCount) column.push(...lines);
      else columns.push([heading, row]);
    });
  }
  return columns;
}

function drawLine(line: NonNullable<Line>, left: number, top: number, width: number): Marks {
  const { cells, swatchColor, isHeading = false, isTotal = false } = line;
  const y = top + ROW_HEIGHT / 2;
  const edges = CELL_EDGES.map((fraction) => left + fraction * width);
  const rule = getRectangle(left, top + ROW_HEIGHT, width, isHeading ? 1 : 0.5);
  const shapes: Marks['shapes'] = [createFill([rule], isHeading ? INK.text : INK.rule)];
  if (swatchColor) {
    const swatch = getRectangle(edges[1], y - SWATCH_SIZE / 2, SWATCH_SIZE, SWATCH_SIZE);
    shapes.push(
      createFill([swatch], swatchColor),
      createStroke([[...swatch, swatch[0]]], INK.rule, { widthPx: 0.6 }),
    );
  }
  const texts = cells.map((cell, index) => {
    const isLast = index === cells.length - 1;
    const start = edges[index] + (swatchColor && index === 1 ? SWATCH_SPACE : 0);
    const headingStyle =
      index === 0 ? { fontSize: 16, isBold: true } : { fontSize: 11, color: INK.secondary };
    return createText(
      cell,
      { x: isLast ? edges[index + 1] : start, y },
      {
        align: isLast ? 'right' : 'left',
        maxWidth: edges[index + 1] - start - CELL_GAP,
        isBold: isTotal,
        ...(isHeading && headingStyle),
      },
    );
  });
  return { shapes, texts: texts.filter(({ text }) => text !== '') };
}

/** The marks of each page that the tables need. */
export function layoutSchedules(schedules: readonly Schedule[], pageSize: ViewSize): Marks[] {
  const { minX, minY, maxX, maxY } = getBodyBounds(pageSize);
  const columnsPerPage = Math.floor((maxX - minX) / MIN_COLUMN_WIDTH);
  const columnStep = (maxX - minX + COLUMN_GAP) / columnsPerPage;
  const pages: Marks[][] = [];
  splitIntoColumns(schedules, Math.floor((maxY - minY) / ROW_HEIGHT) - 1).forEach((lines, columnIndex) => {
    const left = minX + (columnIndex % columnsPerPage) * columnStep;
    const page = (pages[Math.floor(columnIndex / columnsPerPage)] ??= []);
    lines.forEach((line, lineIndex) => {
      if (line) page.push(drawLine(line, left, minY + lineIndex * ROW_HEIGHT, columnStep - COLUMN_GAP));
    });
  });
  return pages.filter((page) => page.length > 0).map(combineMarks);
}
