import { Group } from 'three';

import { ContactShadows } from './ContactShadows';
import { createShadowGround } from './Daylight';
import { ProductMesh, type ItemSize } from './ProductMesh';
import type { ProductModel } from './productModel';

/** Holds the shadow of the largest item. */
const GROUND_SIZE_METERS = 30;

/** One product at the origin, with its contact shadow and an invisible ground that takes the sun's shadow. */
export class GroundedPiece extends Group {
  private readonly contactShadows = new ContactShadows();
  private mesh: ProductMesh | null = null;

  constructor(shadowOpacity: number) {
    super();
    this.add(createShadowGround(GROUND_SIZE_METERS, shadowOpacity), this.contactShadows);
  }

  get hasModel(): boolean {
    return this.mesh !== null;
  }

  setModel(model: ProductModel | null, size: ItemSize, color: string): void {
    this.mesh?.removeFromParent().dispose();
    this.mesh = model && new ProductMesh(model);
    if (!this.mesh) return;
    this.mesh.setSize(size);
    this.mesh.setColor(color);
    this.add(this.mesh);
    this.contactShadows.setFootprints([{ ...size, x: 0, y: 0, rotationDeg: 0, elevationCm: 0 }]);
  }
}
