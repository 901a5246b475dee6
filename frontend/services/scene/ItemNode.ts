import { BoxGeometry, Group, Mesh, MeshLambertMaterial } from 'three';

import { toRadians } from '@/domain/geometry';
import { METERS_PER_CM } from '@/domain/scene';
import { ProductMesh, releaseGpuObjects, type ModelCache } from '@/services/gl';
import type { PlacedItem } from '@/types/plan';

/** `unknown` means that the item's product is not on the device. */
export type ModelStatus = 'unknown' | 'loading' | 'ready' | 'failed';

/** A placed item: its model, or until that has loaded a translucent box of its size. */
export class ItemNode extends Group {
  status: ModelStatus = 'unknown';
  private readonly box = new Mesh(
    new BoxGeometry().translate(0, 0.5, 0),
    new MeshLambertMaterial({ transparent: true, opacity: 0.78 }),
  );
  private product: ProductMesh | null = null;
  /** Its identity tells the current load from one that was replaced. */
  private request: { modelKey: string } | null = null;

  constructor(
    public item: PlacedItem,
    private readonly modelCache: ModelCache,
    private readonly onStatusChange: () => void,
  ) {
    super();
    this.name = `item:${item.id}`;
    this.add(this.box);
    this.applyItem();
  }

  /** `modelKey` is `null` while the item's product is unknown. */
  setItem(item: PlacedItem, modelKey: string | null): void {
    if (modelKey !== (this.request?.modelKey ?? null)) this.loadModel(modelKey);
    if (item === this.item) return;
    this.item = item;
    this.applyItem();
  }

  retryModel(): void {
    if (this.request && this.status === 'failed') this.loadModel(this.request.modelKey);
  }

  override dispose(): void {
    this.releaseModel();
    releaseGpuObjects(this.box);
  }

  private releaseModel(): void {
    this.product?.removeFromParent().dispose();
    this.product = null;
    if (this.request) this.modelCache.release(this.request.modelKey);
    this.request = null;
    this.status = 'unknown';
    this.add(this.box);
  }

  private loadModel(modelKey: string | null): void {
    this.releaseModel();
    if (modelKey === null) return;
    const request = { modelKey };
    this.request = request;
    this.status = 'loading';
    void this.modelCache
      .acquire(modelKey)
      .catch(() => null)
      .then((model) => {
        if (this.request !== request) return;
        this.status = model ? 'ready' : 'failed';
        if (model) {
          releaseGpuObjects(this.box.removeFromParent());
          this.product = new ProductMesh(model);
          this.add(this.product);
          this.applyItem();
        }
        this.onStatusChange();
      });
  }

  private applyItem(): void {
    const { item, box, product } = this;
    this.position.set(item.x, item.elevationCm, item.y).multiplyScalar(METERS_PER_CM);
    this.rotation.y = -toRadians(item.rotationDeg);
    box.scale.set(item.widthCm, item.heightCm, item.depthCm).multiplyScalar(METERS_PER_CM);
    box.material.color.set(item.color);
    product?.setSize(item);
    product?.setColor(item.color);
  }
}
