import { getDistanceToSegment, getMidpoint, getSignedDistanceToLine, type Point } from '@/domain/geometry';
import {
  COLLECTION_NAMES,
  findEntity,
  getWallEnd,
  getWallLength,
  getWallStart,
  type Entity,
} from '@/domain/plan';
import { type PlanReplica } from '@/domain/sync';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

/** Joining walls moves an end by at most half a thickness and a remnant. */
const JOIN_DISTANCE_CM = LIMITS.maxWallThicknessCm / 2 + LIMITS.minWallLengthCm;
/** The fields that only a person changes. */
const MANUAL_FIELDS = [
  ...['kind', 'thicknessCm', 'colorLeft', 'colorRight'],
  ...['type', 'style'],
  ...['label', 'floorColor', 'floorMaterial'],
  ...['productId', 'x', 'y', 'rotationDeg', 'depthCm', 'elevationCm', 'color', 'variant', 'locked'],
];

export interface RecordedEdit {
  before: Plan;
  after: Plan;
  /** Whether the app reported the edit as saved. An unsaved one may survive, and need not. */
  isSaved: boolean;
}

/**
 * Judges a run from the edits that the users made, by the rules alone and with none of the merge's code:
 * the latest version of an entity wins, deletions win, and repair removes only what cannot stay.
 */
export interface Oracle {
  recordEdit(edit: RecordedEdit): void;
  /** Checks that a response from the server removed nothing without a reason. */
  checkSyncStep(before: PlanReplica, after: PlanReplica): void;
  checkFinalPlan(plan: Plan): void;
  violations: string[];
  counts: { repairRemovalCount: number };
}

function listEntities(plan: Plan): Entity[] {
  return COLLECTION_NAMES.flatMap((name) => Object.values<Entity>(plan[name]));
}

function isNearWall(point: Point, wall: Wall, distanceCm: number): boolean {
  return getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall)) <= distanceCm;
}

function getSamplePoints(wall: Wall): Point[] {
  return [getWallStart(wall), getMidpoint(getWallStart(wall), getWallEnd(wall)), getWallEnd(wall)];
}

function isCoveredByWalls(wall: Wall, plan: Plan): boolean {
  const walls = Object.values(plan.walls);
  return getSamplePoints(wall).every((point) =>
    walls.some((other) => isNearWall(point, other, JOIN_DISTANCE_CM)),
  );
}

function hasSpaceForOpening(wall: Wall | undefined, plan: Plan): boolean {
  if (wall?.kind !== 'wall') return false;
  const openings = Object.values(plan.openings).filter(({ wallId }) => wallId === wall.id);
  const freeLengthCm = openings.reduce((lengthCm, { widthCm }) => lengthCm - widthCm, getWallLength(wall));
  return freeLengthCm >= LIMITS.minOpeningSizeCm * (openings.length + 1);
}

/** A wall may be absorbed by those along it, and an opening may lose its wall or its space. Rooms and items are kept. */
function canRepairRemove(versions: Entity[], plan: Plan): boolean {
  return versions.some((entity) => {
    if ('wallId' in entity) return !hasSpaceForOpening(plan.walls[entity.wallId], plan);
    return 'x1' in entity && isCoveredByWalls(entity, plan);
  });
}

function matchesVersion(entity: Entity, version: Entity): boolean {
  const values: Record<string, unknown> = entity;
  const expectedValues: Record<string, unknown> = version;
  if (entity.updatedAt !== version.updatedAt) return false;
  if (!MANUAL_FIELDS.every((field) => values[field] === expectedValues[field])) return false;
  if (!('x1' in entity && 'x1' in version)) return true;
  // Repair extends a wall over one that it overlaps, splits it and shifts its ends, but keeps it in its line.
  const isInLine = (a: Wall, b: Wall): boolean =>
    getSamplePoints(a).every(
      (point) =>
        Math.abs(getSignedDistanceToLine(point, getWallStart(b), getWallEnd(b))) <= 2 * JOIN_DISTANCE_CM,
    );
  return isInLine(entity, version) || isInLine(version, entity);
}

export function createOracle(): Oracle {
  const violations: string[] = [];
  const counts = { repairRemovalCount: 0 };
  const versionsById = new Map<string, Entity[]>();
  const latestSavedTimes = new Map<string, number>();
  /** Per entity: deletions by an edit, saved ones among them, and edits that created or restored it. */
  const deletionCounts = new Map<string, number>();
  const savedDeletionIds = new Set<string>();
  const additionCounts = new Map<string, number>();
  const repairRemovedIds = new Set<string>();

  const increment = (countsById: Map<string, number>, id: string): void =>
    void countsById.set(id, (countsById.get(id) ?? 0) + 1);
  const addVersion = (entity: Entity): void =>
    void versionsById.set(entity.id, [...(versionsById.get(entity.id) ?? []), entity]);

  function recordEdit({ before, after, isSaved }: RecordedEdit): void {
    for (const entity of listEntities(after)) {
      const previous = findEntity(before, entity.id);
      if (previous === entity) continue;
      if (previous && entity.updatedAt < previous.updatedAt)
        violations.push(`updatedAt of ${entity.id} decreased`);
      if (!previous) increment(additionCounts, entity.id);
      addVersion(entity);
      if (isSaved)
        latestSavedTimes.set(entity.id, Math.max(latestSavedTimes.get(entity.id) ?? 0, entity.updatedAt));
    }
    for (const { id } of listEntities(before).filter((entity) => !findEntity(after, entity.id))) {
      increment(deletionCounts, id);
      if (isSaved) savedDeletionIds.add(id);
    }
  }

  /** A segment that repair split off another wall follows an edit of that wall. */
  function isUneditedSegment(entity: Entity): boolean {
    if (!('x1' in entity) || entity.updatedAt !== 0) return false;
    const isAlong = (other: Entity): boolean =>
      'x1' in other && getSamplePoints(entity).every((point) => isNearWall(point, other, JOIN_DISTANCE_CM));
    return [...versionsById].some(([id, versions]) => id !== entity.id && versions.some(isAlong));
  }

  function checkSyncStep(before: PlanReplica, after: PlanReplica): void {
    for (const entity of listEntities(after.plan)) {
      const isNew = !findEntity(before.plan, entity.id) && !findEntity(after.base, entity.id);
      if (isNew) increment(additionCounts, entity.id);
      // Repair derives ids from content, so a segment that it splits off again can have its former id.
      const isRepaired = [before.plan, after.base].every((plan) => findEntity(plan, entity.id) !== entity);
      if (isNew || (isRepaired && isUneditedSegment(entity))) addVersion(entity);
    }
    for (const { id } of [...listEntities(before.plan), ...listEntities(after.base)]) {
      if (findEntity(after.plan, id) || deletionCounts.has(id) || repairRemovedIds.has(id)) continue;
      repairRemovedIds.add(id);
      counts.repairRemovalCount += 1;
      const versions = [before.plan, after.base].flatMap((plan) => findEntity(plan, id) ?? []);
      if (!canRepairRemove(versions, after.plan) && !versions.some(isUneditedSegment))
        violations.push(`A merge lost ${JSON.stringify(versions[0])}`);
    }
  }

  function checkFinalPlan(plan: Plan): void {
    for (const [id, versions] of versionsById) {
      const entity = findEntity(plan, id);
      const wasRemoved = deletionCounts.has(id) || repairRemovedIds.has(id);
      const latestSavedTime = latestSavedTimes.get(id);
      if (!entity) {
        if (!wasRemoved && latestSavedTime !== undefined) violations.push(`${id} was saved and is missing`);
      } else if (savedDeletionIds.has(id) && additionCounts.get(id) === 1) {
        violations.push(`${id} was deleted, never restored, and exists`);
      } else if (!wasRemoved && entity.updatedAt < (latestSavedTime ?? 0)) {
        violations.push(`${id} is older than its latest saved edit`);
      } else if (!versions.some((version) => matchesVersion(entity, version))) {
        violations.push(
          `${JSON.stringify(entity)} is none of its edited versions ${JSON.stringify(versions)}`,
        );
      }
    }
  }

  return { recordEdit, checkSyncStep, checkFinalPlan, violations, counts };
}
