import { getBounds, getOverlapArea, getPolygonArea, toPoints } from '@/domain/geometry';
import type { Room } from '@/types/plan';

import { compareRoomsByRecency } from '../topology/regionRooms';
import { createRegionIndex, type Region } from '../topology/topology';

/** Less than this share of the smaller shape is a sliver along a wall that moved a little. */
const MIN_OVERLAP_RATIO = 0.05;
/** An opened room returns only for a region that resembles it, not for a cupboard built on its floor. */
const MIN_RETURN_SIMILARITY = 0.2;

interface Candidate {
  readonly room: Room;
  readonly region: Region;
  /** Intersection over union, from 0 to 1. */
  readonly similarity: number;
}

function compareCandidates(a: Candidate, b: Candidate): number {
  const [cornerA, cornerB] = [a.region.ring[0], b.region.ring[0]];
  return (
    b.similarity - a.similarity ||
    Number(b.room.isEnclosed) - Number(a.room.isEnclosed) ||
    (a.room === b.room
      ? cornerA.x - cornerB.x || cornerA.y - cornerB.y
      : compareRoomsByRecency(a.room, b.room))
  );
}

function findCandidates(rooms: readonly Room[], regions: readonly Region[]): Candidate[] {
  const regionIndex = createRegionIndex(regions);
  const candidates: Candidate[] = [];
  for (const room of rooms) {
    const ring = toPoints(room.polygon);
    const roomArea = getPolygonArea(ring);
    for (const region of regionIndex.search(getBounds(ring))) {
      const overlapArea = getOverlapArea(ring, region.ring);
      const similarity = overlapArea / (roomArea + region.ringArea - overlapArea);
      const isCandidate = room.isEnclosed
        ? overlapArea > MIN_OVERLAP_RATIO * Math.min(roomArea, region.ringArea)
        : similarity >= MIN_RETURN_SIMILARITY;
      if (isCandidate) candidates.push({ room, region, similarity });
    }
  }
  return candidates.sort(compareCandidates);
}

/** Pairs rooms with regions by area overlap, the most similar pair first. Each is used at most once. */
export function matchRoomsByOverlap(rooms: readonly Room[], regions: readonly Region[]): Map<Region, Room> {
  const matches = new Map<Region, Room>();
  if (rooms.length === 0 || regions.length === 0) return matches;
  const regionsByRoom = new Map<Room, Region[]>();
  const matchedRooms = new Set<Room>();
  for (const { room, region } of findCandidates(rooms, regions)) {
    regionsByRoom.set(room, [...(regionsByRoom.get(room) ?? []), region]);
    if (matches.has(region) || matchedRooms.has(room)) continue;
    matches.set(region, room);
    matchedRooms.add(room);
  }

  // An augmenting path: a partition dragged far leaves one room most similar to its neighbour's new shape.
  function claimRegion(room: Room, visitedRegions: Set<Region>): boolean {
    return (regionsByRoom.get(room) ?? []).some((region) => {
      if (visitedRegions.has(region)) return false;
      visitedRegions.add(region);
      const holder = matches.get(region);
      if (holder !== undefined && !claimRegion(holder, visitedRegions) && holder.isEnclosed) return false;
      matches.set(region, room);
      return true;
    });
  }
  for (const room of regionsByRoom.keys()) {
    if (room.isEnclosed && !matchedRooms.has(room)) claimRegion(room, new Set());
  }
  return matches;
}
