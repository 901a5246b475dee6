import type { Bounds } from './types';

const MIN_CELL_SIZE = 100;
/** An item that covers more cells is kept in a list that every search scans. */
const MAX_CELL_COUNT_PER_ITEM = 256;
/** Exceeds the row count of the largest plan, so that `column * ROW_STRIDE + row` is a unique small integer. */
const ROW_STRIDE = 16_384;

interface Entry<Item> extends Bounds {
  readonly item: Item;
  /** The number of the last search that saw this entry, which avoids a set of results per search. */
  searchNumber: number;
}

/** A cell size that puts a few of `boundsList` in each cell, for clustered and for long, dense items. */
export function getGridCellSize(boundsList: readonly Bounds[]): number {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let totalSize = 0;
  for (let index = 0; index < boundsList.length; index++) {
    const bounds = boundsList[index];
    if (bounds.minX < minX) minX = bounds.minX;
    if (bounds.minY < minY) minY = bounds.minY;
    if (bounds.maxX > maxX) maxX = bounds.maxX;
    if (bounds.maxY > maxY) maxY = bounds.maxY;
    totalSize += bounds.maxX - bounds.minX + bounds.maxY - bounds.minY;
  }
  const meanSize = totalSize / boundsList.length;
  const meanSpacing = Math.sqrt(((maxX - minX) * (maxY - minY)) / boundsList.length);
  const cellSize = 2 * Math.min(meanSize, meanSpacing);
  return cellSize > MIN_CELL_SIZE ? Math.ceil(cellSize) : MIN_CELL_SIZE;
}

/** A spatial index on a uniform grid. Unlike a packed R-tree, it can change between searches. */
export class GridIndex<Item> {
  private readonly cells = new Map<number, Entry<Item>[]>();
  private readonly oversizedEntries: Entry<Item>[] = [];
  private searchCount = 0;

  constructor(private readonly cellSize: number) {}

  add(item: Item, bounds: Bounds): void {
    const { minX, minY, maxX, maxY } = bounds;
    const entry: Entry<Item> = { minX, minY, maxX, maxY, item, searchNumber: 0 };
    const cells = this.getCells(bounds);
    for (let index = 0; index < cells.length; index++) cells[index].push(entry);
  }

  /** `bounds` must equal the bounds with which `item` was added. */
  remove(item: Item, bounds: Bounds): void {
    for (const cell of this.getCells(bounds)) {
      let index = cell.length - 1;
      while (cell[index].item !== item) index--;
      cell.splice(index, 1);
    }
  }

  /** The items whose bounds intersect `bounds`, each once. */
  search(bounds: Bounds): Item[] {
    const { cells, cellSize } = this;
    const results: Item[] = [];
    this.searchCount++;
    const minColumn = Math.floor(bounds.minX / cellSize);
    const maxColumn = Math.floor(bounds.maxX / cellSize);
    const minRow = Math.floor(bounds.minY / cellSize);
    const maxRow = Math.floor(bounds.maxY / cellSize);
    if ((maxColumn - minColumn + 1) * (maxRow - minRow + 1) > cells.size) {
      for (const cell of cells.values()) this.collectItems(cell, bounds, results);
    } else {
      for (let column = minColumn; column <= maxColumn; column++) {
        for (let row = minRow; row <= maxRow; row++) {
          const cell = cells.get(column * ROW_STRIDE + row);
          if (cell !== undefined) this.collectItems(cell, bounds, results);
        }
      }
    }
    if (this.oversizedEntries.length > 0) this.collectItems(this.oversizedEntries, bounds, results);
    return results;
  }

  /** The lists that hold an item with `bounds`, created where they are missing. */
  private getCells(bounds: Bounds): Entry<Item>[][] {
    const { cellSize } = this;
    const minColumn = Math.floor(bounds.minX / cellSize);
    const maxColumn = Math.floor(bounds.maxX / cellSize);
    const minRow = Math.floor(bounds.minY / cellSize);
    const maxRow = Math.floor(bounds.maxY / cellSize);
    if ((maxColumn - minColumn + 1) * (maxRow - minRow + 1) > MAX_CELL_COUNT_PER_ITEM) {
      return [this.oversizedEntries];
    }
    const cells: Entry<Item>[][] = [];
    for (let column = minColumn; column <= maxColumn; column++) {
      for (let row = minRow; row <= maxRow; row++) {
        const key = column * ROW_STRIDE + row;
        let cell = this.cells.get(key);
        if (cell === undefined) {
          cell = [];
          this.cells.set(key, cell);
        }
        cells.push(cell);
      }
    }
    return cells;
  }

  private collectItems(entries: readonly Entry<Item>[], bounds: Bounds, results: Item[]): void {
    const { minX, minY, maxX, maxY } = bounds;
    const { searchCount } = this;
    for (let index = 0, count = entries.length; index < count; index++) {
      const entry = entries[index];
      if (entry.minX > maxX || entry.maxX < minX || entry.minY > maxY || entry.maxY < minY) continue;
      if (entry.searchNumber === searchCount) continue;
      entry.searchNumber = searchCount;
      results.push(entry.item);
    }
  }
}

/** An index of `items`, where `boundsList[index]` belongs to `items[index]`. */
export function createGridIndex<Item>(
  items: readonly Item[],
  boundsList: readonly Bounds[],
): GridIndex<Item> {
  const gridIndex = new GridIndex<Item>(getGridCellSize(boundsList));
  for (let index = 0; index < items.length; index++) gridIndex.add(items[index], boundsList[index]);
  return gridIndex;
}
