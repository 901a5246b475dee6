import { doBoundsIntersect, getBoundsCenter, getDistance, type Bounds } from '@/domain/geometry';
import { findWallsInBounds, getPlanGeometry } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan, Units } from '@/types/plan';

import type { DetailRegion } from '../detailRegion';
import { getFloorBounds } from '../floor';
import { MAX_SCALE } from '../viewTransform';
import { getClearanceLabels } from './clearanceLabels';
import { resolveCollisions } from './collision';
import { getDistanceLabels } from './distanceLabels';
import { canWallHoldLabel, getFaceLabels, getSelectedFaceLabels, type FaceLabelOptions } from './faceLabels';
import { canRoomHoldLabel, getRoomLabel } from './roomLabels';
import type { Label } from './types';

export interface LabelLayoutOptions {
  units: Units;
  selection?: Selection | null;
  hiddenIds?: readonly string[];
  /** Limits the labels to those that can show in this region. Without one the whole plan is labelled. */
  region?: DetailRegion | null;
  /** The least view scale at which a length is shown inside a room. */
  minInnerScale?: number;
}

/** On screen, partitions are measured only in a close view, which keeps the view of a whole home calm. */
const DEFAULT_MIN_INNER_SCALE = 0.68;

export const MAX_REGION_LABEL_COUNT = 140;

function getSelectionLabels(plan: Plan, selection: Selection | null, units: Units): Label[] {
  if (selection?.type === 'item' && selection.itemId in plan.items) {
    return getClearanceLabels(plan, plan.items[selection.itemId], units);
  }
  if (selection?.type === 'wall' && selection.wallId in plan.walls) {
    return getSelectedFaceLabels(plan, plan.walls[selection.wallId], selection.side, units);
  }
  if (selection?.type === 'opening' && selection.openingId in plan.openings) {
    return getDistanceLabels(plan, plan.openings[selection.openingId], units);
  }
  return [];
}

/** The labels of every room and wall that is in `region`, is not skipped and is large enough on screen. */
function getEntityLabels(
  plan: Plan,
  options: FaceLabelOptions,
  skippedIds: Set<string>,
  region?: DetailRegion | null,
): Label[] {
  const { rooms, walls } = getPlanGeometry(plan);
  const maxScale = region?.maxScale ?? MAX_SCALE;
  const labels: Label[] = [];
  rooms.forEach((geometry, roomId) => {
    if (skippedIds.has(roomId) || !canRoomHoldLabel(geometry, maxScale)) return;
    if (region && !doBoundsIntersect(region.bounds, getFloorBounds(geometry))) return;
    labels.push(getRoomLabel(plan, plan.rooms[roomId], geometry, options.units));
  });
  for (const wall of region ? findWallsInBounds(plan, region.bounds) : Object.values(plan.walls)) {
    const geometry = walls.get(wall.id);
    if (skippedIds.has(wall.id) || !geometry || !canWallHoldLabel(geometry, maxScale, options.minInnerScale))
      continue;
    labels.push(...getFaceLabels(plan, wall, options, skippedIds));
  }
  return labels.filter((label) => label.minScale <= maxScale);
}

function keepNearestLabels(labels: Label[], bounds: Bounds): Label[] {
  if (labels.length <= MAX_REGION_LABEL_COUNT) return labels;
  const center = getBoundsCenter(bounds);
  return labels
    .map((label) => ({ label, distanceCm: getDistance(label.anchor, center) }))
    .sort((a, b) => a.distanceCm - b.distanceCm)
    .slice(0, MAX_REGION_LABEL_COUNT)
    .map(({ label }) => label);
}

/** Rooms come before lengths, and within each the label that fits soonest comes first. */
function compareByPriority(a: Label, b: Label): number {
  return Number(b.type === 'room') - Number(a.type === 'room') || a.minScale - b.minScale;
}

/** The labels of a repaired plan, each with the least view scale at which it fits and overlaps no other. */
export function layoutLabels(
  plan: Plan,
  {
    units,
    selection = null,
    hiddenIds = [],
    region,
    minInnerScale = DEFAULT_MIN_INNER_SCALE,
  }: LabelLayoutOptions,
): Label[] {
  const selectionLabels = getSelectionLabels(plan, selection, units);
  const selectionKeys = selectionLabels.map((label) => label.key);
  const skippedIds = new Set(hiddenIds);
  // An opening's distances take the place of its wall's lengths.
  if (selection?.type === 'opening' && selectionLabels.length > 0) {
    skippedIds.add(plan.openings[selection.openingId].wallId);
  }

  const candidates = getEntityLabels(plan, { units, minInnerScale }, skippedIds, region).filter(
    (label) => !selectionKeys.includes(label.key),
  );
  const labels = region ? keepNearestLabels(candidates, region.bounds) : candidates;
  return resolveCollisions([...selectionLabels, ...labels.sort(compareByPriority)]).filter(
    (label) => label.minScale <= MAX_SCALE,
  );
}
