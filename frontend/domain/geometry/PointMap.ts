import type { Point } from './types';

/** A set of points that is looked up by exact coordinates, with no string key. */
export class PointMap<Item extends Point> {
  private readonly columns = new Map<number, Map<number, Item>>();

  get(x: number, y: number): Item | undefined {
    return this.columns.get(x)?.get(y);
  }

  add(item: Item): void {
    const column = this.columns.get(item.x);
    if (column === undefined) this.columns.set(item.x, new Map<number, Item>().set(item.y, item));
    else column.set(item.y, item);
  }
}
