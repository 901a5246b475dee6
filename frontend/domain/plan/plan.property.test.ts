import fc from 'fast-check';

import { getPositiveRings, getSignedArea, intersectSegments } from '@/domain/geometry';

import {
  applyChangeSet,
  commitEdit,
  createChangeSet,
  createOpening,
  createPlanFromWalls,
  createWall,
  EMPTY_PLAN,
  findPlanViolation,
  getPlanGeometry,
  getWallEnd,
  getWallLength,
  getWallStart,
  repairPlan,
} from '.';
import { createUnrepairedPlan } from './testing/fixtures';

const OPTIONS = { seed: 7, numRuns: 60 };

// Near misses on a coarse grid reach the join rules far more often than uniform coordinates do.
const coordinateArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 4 }), fc.constantFrom(0, 0, 0, 0, 0.004, 0.3, -2, 4, -9, 12, 47))
  .map(([cell, error]) => cell * 150 + error);
const wallArbitrary = fc
  .record({
    x1: coordinateArbitrary,
    y1: coordinateArbitrary,
    x2: coordinateArbitrary,
    y2: coordinateArbitrary,
    axis: fc.constantFrom('x', 'y', 'x', 'y', 'none'),
    thicknessCm: fc.constantFrom(10, 10, 5, 26, 60),
    kind: fc.constantFrom('wall', 'wall', 'wall', 'railing', 'divider'),
  })
  .map(({ axis, ...wall }) => ({
    ...wall,
    x2: axis === 'y' ? wall.x1 : wall.x2,
    y2: axis === 'x' ? wall.y1 : wall.y2,
  }));
const wallsArbitrary = fc.array(wallArbitrary, { minLength: 4, maxLength: 14 });
const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('draw', 'draw', 'draw', 'addOpening', 'moveCorner', 'thicken', 'delete'),
    fields: wallArbitrary,
    selector: fc.nat(),
  }),
  { minLength: 10, maxLength: 25 },
);

function draftStep(plan, { action, fields, selector }) {
  const walls = Object.values(plan.walls);
  const wall = walls[selector % walls.length];
  if (action === 'draw' || wall === undefined) return { walls: [createWall(fields)] };
  if (action === 'delete') return { deletedIds: [wall.id] };
  if (action === 'thicken') return { walls: [{ ...wall, thicknessCm: fields.thicknessCm }] };
  if (action === 'addOpening') {
    return {
      openings: [createOpening({ wallId: wall.id, offsetCm: selector % getWallLength(wall), widthCm: 30 })],
    };
  }
  const { junctions } = getPlanGeometry(plan);
  return {
    walls: junctions[selector % junctions.length].wallEnds.map(({ wallId, end }) => ({
      ...plan.walls[wallId],
      ...(end === 'start' ? { x1: fields.x1, y1: fields.y1 } : { x2: fields.x1, y2: fields.y1 }),
    })),
  };
}

function assertForEveryEdit(assertEdit) {
  const property = fc.property(stepsArbitrary, (steps) => {
    let plan = EMPTY_PLAN;
    for (const step of steps) {
      const result = commitEdit(plan, { changes: createChangeSet(draftStep(plan, step)) });
      if (result.status === 'refused') continue;
      assertEdit({ before: plan, action: step.action, ...result });
      plan = result.plan;
    }
  });
  fc.assert(property, OPTIONS);
}

function findCrossingWalls(plan) {
  const segments = Object.values(plan.walls).map((wall) => [getWallStart(wall), getWallEnd(wall)]);
  return segments.filter((a, index) =>
    segments.slice(0, index).some((b) => {
      const sharedCount = a.filter((point) => b.some(({ x, y }) => x === point.x && y === point.y)).length;
      return sharedCount === 2 || (sharedCount === 0 && intersectSegments(...a, ...b) !== null);
    }),
  );
}

function getTotalArea(rings) {
  return rings.reduce((sum, ring) => sum + getSignedArea(ring), 0);
}

/** Unjoined walls, each with an opening that may not fit it. */
function createMergedEntities(wallFields) {
  const walls = wallFields.map((fields, index) => createWall({ ...fields, id: `wall${index}` }));
  const openings = walls.map(({ id }, index) =>
    createOpening({ id: `opening${index}`, wallId: id, offsetCm: index * 30 }),
  );
  return { walls, openings };
}

describe('after any sequence of edits', () => {
  it('the plan is within the limits and its openings fit', () => {
    assertForEveryEdit(({ plan }) => expect(findPlanViolation(plan)).toBeNull());
  });

  it('walls meet only at their ends', () => {
    assertForEveryEdit(({ plan }) => expect(findCrossingWalls(plan)).toEqual([]));
  });

  it('floors do not overlap', () => {
    assertForEveryEdit(({ plan }) => {
      const rings = [...getPlanGeometry(plan).rooms.values()]
        .filter((room) => room.floorAreaCm2 > 0)
        .flatMap((room) => room.floorRings);
      // The tolerance covers Clipper's rounding to 0.01 cm along the perimeters.
      expect(getTotalArea(rings) - getTotalArea(getPositiveRings(rings))).toBeLessThan(50);
    });
  });

  it('repair changes nothing', () => {
    assertForEveryEdit(({ plan }) => expect(repairPlan(plan)).toBe(plan));
  });

  it('the change set leads from the old plan to the new one', () => {
    assertForEveryEdit(({ before, changes, plan }) => expect(applyChangeSet(before, changes)).toEqual(plan));
  });

  it('an opening is lost only with a wall that the user deletes', () => {
    assertForEveryEdit(({ before, action, changes }) => {
      const lostIds = changes.deletedIds.filter((id) => id in before.openings && action !== 'delete');
      expect(lostIds).toEqual([]);
    });
  });
});

describe('for any unjoined walls', () => {
  const assertForAnyWalls = (assertWalls) => fc.assert(fc.property(wallsArbitrary, assertWalls), OPTIONS);

  it('repair gives a plan within the limits', () => {
    assertForAnyWalls((walls) => {
      expect(findPlanViolation(repairPlan(createUnrepairedPlan(createMergedEntities(walls))))).toBeNull();
    });
  });

  it('repairing twice equals repairing once', () => {
    assertForAnyWalls((walls) => {
      const repaired = repairPlan(createUnrepairedPlan(createMergedEntities(walls)));
      expect(repairPlan(repaired)).toBe(repaired);
    });
  });

  it('repair gives the same entities and ids in whatever order a device holds them', () => {
    assertForAnyWalls((wallFields) => {
      const { walls, openings } = createMergedEntities(wallFields);
      const reversed = createUnrepairedPlan({
        walls: [...walls].reverse(),
        openings: [...openings].reverse(),
      });
      expect(repairPlan(reversed)).toEqual(repairPlan(createUnrepairedPlan({ walls, openings })));
    });
  });

  it('an imported plan needs no repair', () => {
    assertForAnyWalls((walls) => {
      const plan = createPlanFromWalls(walls);
      expect(repairPlan(plan)).toBe(plan);
    });
  });
});
