import { addPoints, subtractPoints, type Point } from '@/domain/geometry';
import { draftMoveItem, type ItemDraft } from '@/domain/items';
import { applyChangeSet, type EditDraft } from '@/domain/plan';
import type { OrbitDrag } from '@/domain/scene';

import type { PlanStage } from './PlanStage';

interface ItemDrag {
  itemId: string;
  /** From the grabbed point to the item's centre. */
  offset: Point;
  heightCm: number;
  /** Where the finger wants the item. It is `null` until the finger has been over the item's level. */
  center: Point | null;
}

const SNAP_DISTANCE_CM = 14;

/** Turns a drag into a move of the selected item if it starts on that item, and else into a camera move. */
export class SceneTouchHandler {
  /** `false` once a second finger has joined the current touch. */
  isSingleTouch = true;
  private touchDownPoint: Point = { x: 0, y: 0 };
  private itemDrag: ItemDrag | null = null;

  constructor(private readonly stage: PlanStage) {}

  beginTouch(screenPoint: Point): void {
    this.touchDownPoint = screenPoint;
    this.stage.stopInertia();
  }

  setTouchCount(touchCount: number): void {
    this.isSingleTouch = touchCount === 1;
  }

  startDrag(canMoveItems: boolean): void {
    const { plan, selection } = this.stage.content;
    this.itemDrag = null;
    if (!canMoveItems || selection?.type !== 'item') return;
    const item = plan.items[selection.itemId];
    const point = item.locked ? null : this.stage.findPointOnItem(this.touchDownPoint, item.id);
    if (!point) return;
    this.itemDrag = {
      itemId: item.id,
      offset: subtractPoints(item, point),
      heightCm: point.heightCm,
      center: null,
    };
  }

  updateDrag(drag: OrbitDrag, screenPoint: Point, delta: Point): void {
    const { itemDrag, stage } = this;
    if (!itemDrag) return stage.moveCamera((camera) => camera.dragBy(drag, delta));
    const point = stage.findLevelPoint(screenPoint, itemDrag.heightCm);
    if (!point) return;
    itemDrag.center = addPoints(point, itemDrag.offset);
    this.showDragPreview();
  }

  /** Call it after the stage's content is set, which ends a preview. */
  showDragPreview(): void {
    const draft = this.createDraft();
    if (draft) this.stage.showPreview(applyChangeSet(this.stage.content.plan, draft.changes));
  }

  /** Returns the edit to commit, if an item moved. The preview stays until the stage's content is set. */
  finishDrag(drag: OrbitDrag, velocity: Point): EditDraft | null {
    const { itemDrag, stage } = this;
    const draft = this.createDraft();
    this.itemDrag = null;
    if (!itemDrag && stage.content.mode === 'orbit') {
      stage.moveCamera(({ orbitController }) => orbitController.startInertia(drag, velocity));
    }
    return draft;
  }

  cancelDrag(): void {
    if (this.itemDrag) this.stage.showPreview(null);
    this.itemDrag = null;
  }

  zoomBy(factor: number): void {
    if (this.stage.content.mode === 'orbit')
      this.stage.moveCamera(({ orbitController }) => orbitController.zoomBy(factor));
  }

  /** Uses the current plan, so that the drag keeps what someone else has changed since it began. */
  private createDraft(): ItemDraft | null {
    if (!this.itemDrag?.center) return null;
    const { itemId, center } = this.itemDrag;
    const { plan, products } = this.stage.content;
    if (!(itemId in plan.items)) return null;
    return draftMoveItem(plan, { itemId, center, snapDistanceCm: SNAP_DISTANCE_CM }, products);
  }
}
