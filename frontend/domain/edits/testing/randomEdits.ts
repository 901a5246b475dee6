import fc from 'fast-check';

import { addPoints, type Point } from '@/domain/geometry';
import * as items from '@/domain/items';
import {
  commitEdit,
  createItem,
  getPlanGeometry,
  getPointOnWall,
  getWallLength,
  type EditResult,
  type WallSideReference,
} from '@/domain/plan';
import { CHAIR, DINING_TABLE, SOFA } from '@/domain/templates/furniture/products';
import type { Plan } from '@/types/plan';

import * as edits from '..';
import { createDraft, createUnchangedResult } from '../results';

/**
 * Plain data that names no entity, so that it applies to any plan and shrinks well. `index` selects the
 * target among those the plan has, and `variant` selects among the edit's options.
 */
interface EditParameters {
  index: number;
  variant: number;
  point: Point;
  offset: Point;
  sizeCm: number;
}

export type RandomEdit = EditParameters & { name: keyof typeof EDIT_FUNCTIONS };

type EditFunction = (plan: Plan, edit: EditParameters) => EditResult;

const COLORS = ['#CF3F36', '#8FAE8B', '#A9BAD6'];
const WALL_KINDS = ['wall', 'wall', 'wall', 'divider', 'railing'] as const;
const PRODUCTS = [SOFA, DINING_TABLE, CHAIR];
const NO_PRODUCTS = items.EMPTY_PRODUCT_INDEX;
const WALL_ENDS = ['start', 'end'] as const;

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

/** Ids are random, so targets are ordered by position to make a seed reproducible. */
function sortByPosition<Item>(items: readonly Item[], getKey: (item: Item) => number[]): Item[] {
  return [...items].sort((a, b) => {
    const [keyA, keyB] = [getKey(a), getKey(b)];
    return keyA.map((value, index) => value - keyB[index]).find((difference) => difference !== 0) ?? 0;
  });
}

function createTargetedEdit<Target>(
  getTargets: (plan: Plan, edit: EditParameters) => Target[],
): (applyEdit: (plan: Plan, target: Target, edit: EditParameters) => EditResult) => EditFunction {
  return (applyEdit) => (plan, edit) => {
    const targets = getTargets(plan, edit);
    return targets.length === 0
      ? createUnchangedResult(plan)
      : applyEdit(plan, pickItem(targets, edit.index), edit);
  };
}

function getWallSides(plan: Plan, { variant }: EditParameters): WallSideReference[] {
  const side = variant % 4 < 2 ? 'left' : 'right';
  const walls = sortByPosition(Object.values(plan.walls), ({ x1, y1, x2, y2 }) => [x1, y1, x2, y2]);
  return walls.map(({ id }) => ({ wallId: id, side }));
}

const editWall = createTargetedEdit(getWallSides);
const editCorner = createTargetedEdit((plan) =>
  sortByPosition(getPlanGeometry(plan).junctions, ({ x, y }) => [x, y]).map(({ x, y }) => ({ x, y })),
);
const editRoom = createTargetedEdit((plan) => {
  const rooms = Object.values(plan.rooms).filter(({ isEnclosed }) => isEnclosed);
  const getKey = ({ polygon }: (typeof rooms)[number]): number[] =>
    [0, 1].map((axis) => polygon.reduce((total, corner) => total + corner[axis], 0));
  return sortByPosition(rooms, getKey).map(({ id }) => id);
});
const editOpening = createTargetedEdit((plan) =>
  sortByPosition(Object.values(plan.openings), ({ wallId, offsetCm }) => {
    const { x, y } = getPointOnWall(plan.walls[wallId], offsetCm);
    return [x, y];
  }).map(({ id }) => id),
);
const editItem = createTargetedEdit((plan) =>
  sortByPosition(Object.values(plan.items), ({ x, y, widthCm }) => [x, y, widthCm]).map(({ id }) => id),
);

function getOffsetOnTarget(plan: Plan, wallId: string, { sizeCm }: EditParameters): number {
  return sizeCm % getWallLength(plan.walls[wallId]);
}

function getRoomShape({ variant, sizeCm, offset }: EditParameters): edits.RoomShape {
  const type = pickItem(['rectangle', 'rectangle', 'L', 'U', 'T'] as const, variant);
  return {
    type,
    widthCm: 250 + sizeCm,
    depthCm: 250 + Math.abs(offset.y),
    notchWidthCm: 90,
    notchDepthCm: 120,
  };
}

const EDIT_FUNCTIONS = {
  addWall: (plan, { point, offset, variant }) =>
    edits.addWall(plan, { start: point, end: addPoints(point, offset), kind: pickItem(WALL_KINDS, variant) }),
  dragRoom: (plan, { point, offset }) =>
    edits.addRectangularRoom(plan, { cornerA: point, cornerB: addPoints(point, offset) }),
  addRoomShape: (plan, edit) => edits.addRoomShape(plan, { shape: getRoomShape(edit), center: edit.point }),
  addAdjacentRoom: editRoom((plan, roomId, edit) =>
    edits.addAdjacentRoom(plan, {
      roomId,
      shape: getRoomShape(edit),
      direction: pickItem(['left', 'right', 'up', 'down'] as const, edit.variant),
      alignment: pickItem(WALL_ENDS, edit.sizeCm),
    }),
  ),
  addSolidBlock: editWall((plan, reference, { point, variant }) =>
    edits.addSolidBlock(plan, {
      center: point,
      widthCm: 60,
      depthCm: 35,
      againstWall: variant % 2 ? reference : undefined,
    }),
  ),
  continueWall: editCorner((plan, from, { variant, sizeCm }) =>
    edits.continueWall(plan, { from, angleDeg: 90 * variant, lengthCm: sizeCm, kind: 'wall' }),
  ),
  moveCorner: editCorner((plan, from, { offset, variant }) =>
    edits.moveCorner(plan, { from, to: addPoints(from, offset), keepSquare: variant % 3 > 0 }),
  ),
  moveWall: editWall((plan, { wallId }, { offset }) =>
    edits.moveWall(plan, { wallId, distanceCm: offset.x }),
  ),
  setWallLength: editWall((plan, reference, { sizeCm, variant }) =>
    edits.setWallLength(plan, {
      ...reference,
      lengthCm: sizeCm,
      movingEnd: pickItem(['start', 'end', 'both'] as const, variant),
      conflictResolution: pickItem([undefined, 'keepBoth', 'keepSquare'] as const, sizeCm),
    }),
  ),
  setCornerAngle: editCorner((plan, point, { variant }) => {
    const [corner] = edits.getCornerAngles(plan, point);
    return corner
      ? edits.setCornerAngle(plan, { ...corner, point, angleDeg: 60 + variant })
      : createUnchangedResult(plan);
  }),
  setWallThickness: editWall((plan, { wallId, side }, { variant }) =>
    edits.setWallThickness(plan, { wallId, thicknessCm: 5 + variant, fixedSide: side }),
  ),
  setWallHeight: editWall((plan, { wallId }, { sizeCm }) =>
    edits.setWallHeight(plan, { wallId, heightCm: sizeCm }),
  ),
  setWallKind: editWall((plan, { wallId }, { variant }) =>
    edits.setWallKind(plan, { wallId, kind: pickItem(WALL_KINDS, variant) }),
  ),
  splitWall: editWall(edits.splitWall),
  unsplitWall: editWall(edits.unsplitWall),
  reverseWall: editWall(edits.reverseWall),
  deleteWall: editWall(edits.deleteWall),
  deleteRoom: editRoom((plan, roomId) => edits.deleteRoom(plan, { roomId })),
  updateRoom: editRoom((plan, roomId, { variant }) =>
    edits.updateRoom(plan, { roomId, label: `Room ${variant}`, floorColor: pickItem(COLORS, variant) }),
  ),
  paintWallSide: editWall((plan, reference, { variant }) =>
    edits.paintWallSide(plan, { ...reference, color: pickItem(COLORS, variant) }),
  ),
  addOpening: editWall((plan, reference, edit) => {
    const type = edit.variant % 2 ? 'door' : 'window';
    const style = pickItem(edits.OPENING_STYLES[type], edit.sizeCm);
    const centerOffsetCm = getOffsetOnTarget(plan, reference.wallId, edit);
    return edits.commitDraft(
      plan,
      edits.draftAddOpening(plan, { ...reference, type, style, centerOffsetCm, units: 'metric' }),
    );
  }),
  moveOpening: editOpening((plan, openingId, edit) => {
    const { wallId } = pickItem(getWallSides(plan, edit), edit.variant);
    return edits.commitDraft(
      plan,
      edits.draftMoveOpening(plan, {
        openingId,
        wallId,
        centerOffsetCm: getOffsetOnTarget(plan, wallId, edit),
      }),
    );
  }),
  resizeOpening: editOpening((plan, openingId, { variant, sizeCm }) =>
    edits.commitDraft(
      plan,
      edits.draftResizeOpening(plan, { openingId, end: pickItem(WALL_ENDS, variant), edgeOffsetCm: sizeCm }),
    ),
  ),
  duplicateOpening: editOpening((plan, openingId) => edits.duplicateOpening(plan, { openingId })),
  deleteOpening: editOpening((plan, openingId) => edits.deleteOpening(plan, { openingId })),
  addItem: (plan, { point, variant }) =>
    commitEdit(plan, createDraft({ items: [createItem({ ...pickItem(PRODUCTS, variant), ...point })] })),
  moveItem: editItem((plan, itemId, { point, variant }) =>
    edits.commitDraft(
      plan,
      items.draftMoveItem(plan, { itemId, center: point, snapDistanceCm: variant }, NO_PRODUCTS),
    ),
  ),
  updateItem: editItem((plan, itemId, { variant }) =>
    items.updateItem(
      plan,
      { itemId, rotationDeg: 15 * variant, color: pickItem(COLORS, variant), locked: variant % 5 === 0 },
      NO_PRODUCTS,
    ),
  ),
  duplicateItem: editItem((plan, itemId) => items.duplicateItem(plan, { itemId }, NO_PRODUCTS)),
  deleteItem: editItem((plan, itemId) => items.deleteItem(plan, { itemId }, NO_PRODUCTS)),
} satisfies Record<string, EditFunction>;

/** Mostly on a 50 cm grid, where walls meet exactly, and sometimes off it, where they nearly meet. */
function createCoordinateArbitrary(minCm: number, maxCm: number): fc.Arbitrary<number> {
  return fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: minCm / 50, max: maxCm / 50 }).map((step) => step * 50) },
    { weight: 1, arbitrary: fc.integer({ min: minCm, max: maxCm }) },
  );
}

const EDIT_NAMES = Object.keys(EDIT_FUNCTIONS) as RandomEdit['name'][];
const FREQUENT_EDIT_NAMES: RandomEdit['name'][] = [
  'addWall',
  'dragRoom',
  'addOpening',
  'moveWall',
  'setWallLength',
  'addItem',
];

export const randomEditArbitrary: fc.Arbitrary<RandomEdit> = fc.record({
  name: fc.constantFrom(...FREQUENT_EDIT_NAMES, ...FREQUENT_EDIT_NAMES, ...EDIT_NAMES),
  index: fc.nat(199),
  variant: fc.nat(55),
  point: fc.record({ x: createCoordinateArbitrary(0, 800), y: createCoordinateArbitrary(0, 800) }),
  offset: fc.record({ x: createCoordinateArbitrary(-400, 400), y: createCoordinateArbitrary(-400, 400) }),
  sizeCm: fc.integer({ min: 20, max: 600 }),
});

export function applyRandomEdit(plan: Plan, edit: RandomEdit): EditResult {
  return EDIT_FUNCTIONS[edit.name](plan, edit);
}
