import { addPoints, getDistance, type Point } from '@/domain/geometry';
import { getWallGeometries, type Junction } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { getMovedWalls, type JunctionPositions } from '../movement/moveJunctions';
import type { Constraint, Layout } from './constraints';
import { solveByPriority, type Equation } from './linearSystem';

const MAX_ITERATION_COUNT = 20;
const CONVERGED_STEP_CM = 1e-5;
const MIN_MOVE_CM = 5e-4;

/** `measuredWalls` must hold every wall whose clear length is asked for, and the walls that join those. */
export function createLayout(
  plan: Plan,
  positions: JunctionPositions,
  measuredWalls: readonly Wall[],
): Layout {
  const movedWalls = getMovedWalls(plan, positions);
  const geometries = getWallGeometries(measuredWalls.map((wall) => movedWalls.get(wall.id) ?? wall));
  return {
    getPosition: (junction) => positions.get(junction) ?? junction,
    getClearLength: ({ wallId, side }) => geometries.get(wallId)?.[side].clearLengthCm ?? 0,
  };
}

function createEquation(
  constraint: Constraint,
  layout: Layout,
  indexes: ReadonlyMap<Junction, number>,
): Equation {
  const { gradients, errorCm } = constraint(layout);
  const terms = new Map<number, number>();
  for (const [junction, { x, y }] of gradients) {
    const index = indexes.get(junction);
    if (index === undefined) continue;
    if (x !== 0) terms.set(2 * index, x);
    if (y !== 0) terms.set(2 * index + 1, y);
  }
  return { terms, value: errorCm };
}

/**
 * Moves `movableJunctions` by Newton's method so that they satisfy `constraints`, earlier ones first.
 * While no wall turns the problem is linear, and the first step is exact.
 */
export function solveConstraints(
  plan: Plan,
  movableJunctions: readonly Junction[],
  constraints: readonly Constraint[],
  measuredWalls: readonly Wall[],
): JunctionPositions {
  const indexes = new Map(movableJunctions.map((junction, index) => [junction, index]));
  let positions: JunctionPositions = new Map();
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const layout = createLayout(plan, positions, measuredWalls);
    const equations = constraints.map((constraint) => createEquation(constraint, layout, indexes));
    const steps = solveByPriority(equations, 2 * movableJunctions.length);
    if (steps.every((stepCm) => Math.abs(stepCm) < CONVERGED_STEP_CM)) break;
    positions = new Map(
      movableJunctions.map((junction, index): [Junction, Point] => [
        junction,
        addPoints(layout.getPosition(junction), { x: steps[2 * index], y: steps[2 * index + 1] }),
      ]),
    );
  }
  return new Map([...positions].filter(([junction, point]) => getDistance(junction, point) > MIN_MOVE_CM));
}
