import type { Opening, PlacedItem, Room, Wall } from '@/types/plan';

// These comparisons ignore `updatedAt`, which the store stamps and which is not content.

export function areWallsEqual(a: Wall, b: Wall): boolean {
  return (
    a.x1 === b.x1 &&
    a.y1 === b.y1 &&
    a.x2 === b.x2 &&
    a.y2 === b.y2 &&
    a.kind === b.kind &&
    a.thicknessCm === b.thicknessCm &&
    a.heightCm === b.heightCm &&
    a.colorLeft === b.colorLeft &&
    a.colorRight === b.colorRight &&
    a.lockedLength?.side === b.lockedLength?.side &&
    a.lockedLength?.lengthCm === b.lockedLength?.lengthCm
  );
}

export function areOpeningsEqual(a: Opening, b: Opening): boolean {
  return (
    a.wallId === b.wallId &&
    a.type === b.type &&
    a.style === b.style &&
    a.offsetCm === b.offsetCm &&
    a.widthCm === b.widthCm &&
    a.heightCm === b.heightCm &&
    a.sillCm === b.sillCm &&
    a.hingeSide === b.hingeSide &&
    a.swingDirection === b.swingDirection
  );
}

export function arePolygonsEqual(a: Room['polygon'], b: Room['polygon']): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (a[index][0] !== b[index][0] || a[index][1] !== b[index][1]) return false;
  }
  return true;
}

export function areRoomsEqual(a: Room, b: Room): boolean {
  return (
    a.kind === b.kind &&
    a.isEnclosed === b.isEnclosed &&
    a.label === b.label &&
    a.floorColor === b.floorColor &&
    a.floorMaterial === b.floorMaterial &&
    arePolygonsEqual(a.polygon, b.polygon)
  );
}

export function areItemsEqual(a: PlacedItem, b: PlacedItem): boolean {
  return (
    a.x === b.x &&
    a.y === b.y &&
    a.rotationDeg === b.rotationDeg &&
    a.productId === b.productId &&
    a.widthCm === b.widthCm &&
    a.depthCm === b.depthCm &&
    a.heightCm === b.heightCm &&
    a.elevationCm === b.elevationCm &&
    a.color === b.color &&
    a.variant === b.variant &&
    a.locked === b.locked
  );
}
