import { clampNumber, roundCoordinate } from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, Plan, Wall } from '@/types/plan';

import { updateCollection } from '../changeSet';
import { keepOpeningPosition, relocateOpening } from '../openingPosition';
import { groupOpeningsByWall } from '../queries';
import { doesOpeningFit, doOpeningsOverlap, findOpeningViolation } from '../validation';
import { getWallLength } from '../wall';

type Walls = Plan['walls'];

/**
 * Where `opening` belongs once `oldWalls` have been joined into `walls`: on its own wall while it fits there,
 * and otherwise on the wall now at its position. Failing that it stays on its own wall, which may be gone.
 */
export function followWall(opening: Opening, oldWalls: Walls, walls: Walls): Opening {
  const oldWall = oldWalls[opening.wallId];
  const wall = walls[opening.wallId];
  if (oldWall === undefined) return opening;
  const onOwnWall =
    wall === undefined || wall === oldWall ? opening : keepOpeningPosition(opening, oldWall, wall);
  if (doesOpeningFit(onOwnWall, wall)) return onOwnWall;
  return relocateOpening({ walls }, opening, oldWall) ?? onOwnWall;
}

function compareByRecency(a: Opening, b: Opening): number {
  return b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);
}

/** The stretches of `wall` that `openings` leave free. */
function getGaps(wall: Wall, openings: readonly Opening[]): { startCm: number; endCm: number }[] {
  const ordered = [...openings].sort((a, b) => a.offsetCm - b.offsetCm);
  const starts = [0, ...ordered.map((opening) => opening.offsetCm + opening.widthCm)];
  const ends = [...ordered.map((opening) => opening.offsetCm), getWallLength(wall)];
  return starts.map((startCm, index) => ({ startCm, endCm: ends[index] }));
}

/** The version of `opening` that fits beside `neighbors` with its edges moved least, if any does. */
function fitOpening(opening: Opening, wall: Wall, neighbors: readonly Opening[]): Opening | null {
  const heightCm = clampNumber(opening.heightCm, LIMITS.minOpeningSizeCm, wall.heightCm);
  const sillCm = roundCoordinate(clampNumber(opening.sillCm, 0, wall.heightCm - heightCm));
  let best: Opening | null = null;
  let bestCost = Infinity;
  for (const { startCm, endCm } of getGaps(wall, neighbors)) {
    const widthCm = roundCoordinate(
      Math.min(Math.max(opening.widthCm, LIMITS.minOpeningSizeCm), endCm - startCm),
    );
    const offsetCm = roundCoordinate(clampNumber(opening.offsetCm, startCm, endCm - widthCm));
    const candidate = { ...opening, offsetCm, widthCm, heightCm, sillCm };
    const shiftCm = Math.abs(offsetCm + widthCm / 2 - opening.offsetCm - opening.widthCm / 2);
    // A narrower door is a worse surprise than a shifted one.
    const cost = shiftCm + 10 * Math.abs(widthCm - opening.widthCm);
    if (cost >= bestCost || !doesOpeningFit(candidate, wall)) continue;
    best = candidate;
    bestCost = cost;
  }
  return best;
}

/** The most recently edited opening keeps its position, and the others make room. Omits what cannot fit. */
function fitOpenings(openings: readonly Opening[], wall: Wall | undefined): Opening[] {
  const placed: Opening[] = [];
  if (wall?.kind !== 'wall') return placed;
  const displaced: Opening[] = [];
  for (const opening of [...openings].sort(compareByRecency)) {
    const canStay =
      doesOpeningFit(opening, wall) && !placed.some((other) => doOpeningsOverlap(opening, other));
    (canStay ? placed : displaced).push(opening);
  }
  for (const opening of displaced) {
    const fitted = fitOpening(opening, wall, placed);
    if (fitted !== null) placed.push(fitted);
  }
  return placed;
}

/** Puts every opening on a wall of `walls` where it fits, and drops only those for which there is no space. */
export function repairOpenings(openings: Plan['openings'], oldWalls: Walls, walls: Walls): Plan['openings'] {
  const openingList = Object.values(openings);
  const excessOpenings =
    openingList.length > LIMITS.maxOpeningCount
      ? [...openingList].sort(compareByRecency).slice(0, -LIMITS.maxOpeningCount)
      : [];
  const relocated = updateCollection(
    openings,
    openingList
      .map((opening) => followWall(opening, oldWalls, walls))
      .filter((opening) => opening !== openings[opening.id]),
    excessOpenings.map((opening) => opening.id),
  );

  const upserts: Opening[] = [];
  const deletedIds: string[] = [];
  groupOpeningsByWall(relocated).forEach((group, wallId) => {
    if (findOpeningViolation(group, walls[wallId]) === null) return;
    const placed = fitOpenings(group, walls[wallId]);
    upserts.push(...placed);
    for (const { id } of group) if (!placed.some((opening) => opening.id === id)) deletedIds.push(id);
  });
  return updateCollection(relocated, upserts, deletedIds);
}
