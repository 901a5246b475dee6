import { formatItemSize, formatProductSize } from '@/domain/catalog';
import { getColorName } from '@/domain/colors';
import { FLOOR_MATERIAL_LABELS, getOpeningTitle, getRoomName } from '@/domain/editor';
import { getAreaSummary, type RoomAreaSummary } from '@/domain/edits';
import { getItemName } from '@/domain/items';
import { formatArea, formatLength } from '@/domain/units';
import type { OpeningType } from '@/types/plan';

import type { ExportSubject } from './titleBlock';

export interface ScheduleRow {
  cells: string[];
  /** Shown before the second cell. */
  swatchColor?: string;
  isTotal?: boolean;
}

/** A table of four columns. The first heading is its title. */
export interface Schedule {
  headings: string[];
  rows: ScheduleRow[];
}

/** Merges equal rows into one that ends with their count, in alphabetical order. */
function countRows(rows: readonly ScheduleRow[]): ScheduleRow[] {
  const groups = new Map<string, { row: ScheduleRow; count: number }>();
  for (const row of rows) {
    const key = row.cells.join('\n');
    groups.set(key, { row, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, { row, count }]) => ({ ...row, cells: [...row.cells, String(count)] }));
}

function listRooms(
  { plan, units }: ExportSubject,
  title: string,
  rooms: readonly RoomAreaSummary[],
  totalAreaCm2: number,
): Schedule {
  const rows: ScheduleRow[] = rooms.map(({ roomId, perimeterCm, floorAreaCm2 }) => {
    const room = plan.rooms[roomId];
    return {
      cells: [
        getRoomName(room),
        FLOOR_MATERIAL_LABELS[room.floorMaterial],
        formatLength(perimeterCm, units),
        formatArea(floorAreaCm2, units),
      ],
      swatchColor: room.floorColor,
    };
  });
  if (rows.length > 1)
    rows.push({ cells: ['Total', '', '', formatArea(totalAreaCm2, units)], isTotal: true });
  return { headings: [title, 'Floor', 'Perimeter', 'Area'], rows };
}

function listOpenings({ plan, units }: ExportSubject, type: OpeningType): Schedule {
  const rows = Object.values(plan.openings)
    .filter((opening) => opening.type === type)
    .map((opening) => ({
      cells: [
        getOpeningTitle(opening),
        type === 'window' ? formatItemSize(opening.sillCm, units) : '',
        `${formatItemSize(opening.widthCm, units)} × ${formatItemSize(opening.heightCm, units)}`,
      ],
    }));
  const headings = type === 'window' ? ['Windows', 'Sill height'] : ['Doors', ''];
  return { headings: [...headings, 'Width × height', 'Number'], rows: countRows(rows) };
}

function listFurniture({ plan, products, units }: ExportSubject): Schedule {
  const rows = Object.values(plan.items).map((item) => ({
    cells: [getItemName(item, products), getColorName(item.color), formatProductSize(item, units)],
    swatchColor: item.color,
  }));
  return { headings: ['Furniture', 'Colour', 'Width × depth × height', 'Number'], rows: countRows(rows) };
}

/** The plan's tables, without those that would be empty. */
export function createSchedules(subject: ExportSubject): Schedule[] {
  const summary = getAreaSummary(subject.plan);
  const paintRows = summary.paints.map(({ color, areaCm2 }) => ({
    cells: [getColorName(color), color, '', formatArea(areaCm2, subject.units)],
    swatchColor: color,
  }));
  return [
    listRooms(subject, 'Rooms', summary.indoorRooms, summary.indoorAreaCm2),
    listRooms(subject, 'Outdoor', summary.outdoorRooms, summary.outdoorAreaCm2),
    { headings: ['Wall paint, less doors and windows', 'Colour', '', 'Area'], rows: paintRows },
    listOpenings(subject, 'door'),
    listOpenings(subject, 'window'),
    listFurniture(subject),
  ].filter(({ rows }) => rows.length > 0);
}
