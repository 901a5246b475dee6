import fc from 'fast-check';

import { getContrastRatio } from '@/domain/colors';
import {
  intersectSegments,
  isPointInPolygon,
  isPointInRings,
  rotatePoint,
  type Point,
} from '@/domain/geometry';
import { createPlanFromWalls, getPlanGeometry } from '@/domain/plan';
import { PLAN_TEMPLATES } from '@/domain/templates';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import { getDoorSwingPolygons } from '../doorSymbol';
import {
  createSingleRoomPlan,
  createSlantedPlan,
  createSymbolPlan,
  createTwoRoomPlan,
  createWallChain,
  createWallRectangle,
  getRoomAt,
  getWallAt,
  withOpening,
  withRoom,
  withWall,
} from '../testing/samplePlans';
import { MAX_SCALE, MIN_SCALE } from '../viewTransform';
import { findLabelAt, getLabelCenter } from './findLabelAt';
import { layoutLabels, MAX_REGION_LABEL_COUNT, type LabelLayoutOptions } from './layoutLabels';
import type { Label } from './types';

const SCALES = Array.from({ length: 61 }, (_, index) => MIN_SCALE * (MAX_SCALE / MIN_SCALE) ** (index / 60));
const SEEDED = { seed: 4, numRuns: 25 };

function getLabels(plan: Plan, options: Partial<LabelLayoutOptions> = {}) {
  return layoutLabels(plan, { units: 'metric', ...options });
}

function getLengthLabels(plan: Plan, options: Partial<LabelLayoutOptions> = {}) {
  return getLabels(plan, options).filter((label) => label.type === 'length');
}

function getRoomLabelAt(plan: Plan, x: number, y: number) {
  const labels = getLabels(plan).filter((label) => label.type === 'room');
  return labels.find((label) => label.key === `room-label-${getRoomAt(plan, x, y).id}`)!;
}

function getScreenCorners(label: Label, scale: number): Point[] {
  const center = getLabelCenter(label, { scale, offsetX: 0, offsetY: 0 });
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) =>
    rotatePoint(
      { x: center.x + (signX * label.widthPx) / 2, y: center.y + (signY * label.heightPx) / 2 },
      center,
      label.angleDeg,
    ),
  );
}

function getPlanCorners(label: Label, scale: number): Point[] {
  return getScreenCorners(label, scale).map(({ x, y }) => ({ x: x / scale, y: y / scale }));
}

function doPolygonsOverlap(a: Point[], b: Point[]) {
  const doEdgesCross = a.some((start, indexA) =>
    b.some((other, indexB) =>
      intersectSegments(start, a[(indexA + 1) % a.length], other, b[(indexB + 1) % b.length]),
    ),
  );
  return doEdgesCross || isPointInPolygon(a[0], b) || isPointInPolygon(b[0], a);
}

function findOverlaps(labels: Label[]) {
  return SCALES.flatMap((scale) => {
    const visible = labels.filter((label) => label.minScale <= scale);
    const boxes = visible.map((label) => getScreenCorners(label, scale));
    return boxes.flatMap((box, index) =>
      boxes.slice(0, index).some((other) => doPolygonsOverlap(box, other))
        ? [[visible[index].key, scale]]
        : [],
    );
  });
}

const coordinateArbitrary = fc.integer({ min: 0, max: 900 });
const scribbleArbitrary = fc
  .array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 3, maxLength: 7 })
  .map((corners) => createPlanFromWalls(createWallChain(corners)));

const samplePlans = [
  ...PLAN_TEMPLATES.map((template) => ({ name: template.id, plan: template.createPlan() })),
  { name: 'symbols', plan: createSymbolPlan() },
  { name: 'slanted', plan: createSlantedPlan() },
];

describe('at every zoom', () => {
  test.each(samplePlans)('no two labels of the $name plan overlap', ({ plan }) => {
    expect(findOverlaps(getLabels(plan, { units: 'imperial' }))).toEqual([]);
  });

  test('no two labels overlap among random walls, with one selected', () => {
    fc.assert(
      fc.property(scribbleArbitrary, (plan) => {
        const selection: Selection = { type: 'wall', wallId: Object.keys(plan.walls)[0], side: 'left' };
        expect(findOverlaps(getLabels(plan, { selection }))).toEqual([]);
      }),
      SEEDED,
    );
  });

  test('no label reads upside down', () => {
    for (let angleDeg = 0; angleDeg < 360; angleDeg += 5) {
      const end = rotatePoint({ x: 300, y: 0 }, { x: 0, y: 0 }, angleDeg);
      const [label] = getLabels(createPlanFromWalls([{ x1: 0, y1: 0, x2: end.x, y2: end.y }]));
      expect(label.angleDeg).toBeGreaterThanOrEqual(-90);
      expect(label.angleDeg).toBeLessThan(90);
    }
  });
});

describe('length labels', () => {
  test('they read the clear length of each inner face', () => {
    const texts = getLengthLabels(createSingleRoomPlan()).map((label) => label.text);
    expect(texts.sort()).toEqual(['2.80 m', '2.80 m', '3.80 m', '3.80 m']);
  });

  test('an outer wall is dimensioned outside the building, between its inner corners', () => {
    const plan = createSingleRoomPlan();
    const label = getLengthLabels(plan).find(({ key }) => key.includes(getWallAt(plan, 200, 0).id));
    expect(label?.line).toMatchObject({
      start: { x: 10, y: -10 },
      end: { x: 390, y: -10 },
      normal: { y: -1 },
    });
  });

  test('a partition has a label in each room, shown only in a close view', () => {
    const plan = createTwoRoomPlan();
    const labels = getLengthLabels(plan).filter(({ key }) => key.includes(getWallAt(plan, 400, 150).id));
    expect(labels.map((label) => Math.sign(label.offsetPx.x)).sort()).toEqual([-1, 1]);
    expect(Math.min(...labels.map((label) => label.minScale))).toBeGreaterThan(0.5);
  });

  test('the text moves along its line to clear a door swing', () => {
    const plan = withOpening(createSingleRoomPlan(), 180, 0, { swingDirection: 'left' });
    const label = getLengthLabels(plan).find(({ key }) => key.includes(getWallAt(plan, 200, 0).id));
    expect(label?.anchor.x).toBe((220 + 390) / 2);
  });

  test('a label in a narrow gap shows only once it clears the wall opposite', () => {
    const plan = createPlanFromWalls([
      { id: 'middle', x1: 0, y1: 0, x2: 600, y2: 0 },
      { x1: 0, y1: -50, x2: 600, y2: -50 },
      { x1: 0, y1: 50, x2: 600, y2: 50 },
    ]);
    const label = getLengthLabels(plan).find(({ key }) => key.includes('middle'))!;
    const distancesCm = getPlanCorners(label, label.minScale).map(({ y }) => Math.abs(y));
    expect(Math.max(...distancesCm)).toBeCloseTo(45);
  });

  test('only a locked length is marked', () => {
    const plan = withWall(createSingleRoomPlan(), 200, 0, { lockedLength: { side: 'right', lengthCm: 380 } });
    const lockedKeys = getLengthLabels(plan).flatMap((label) => (label.isLocked ? [label.key] : []));
    expect(lockedKeys).toEqual([`length-label-${getWallAt(plan, 200, 0).id}-right`]);
  });

  test.each(['left', 'right'] as const)(
    'a wall selected on its %s side has one pill at every zoom',
    (side) => {
      const plan = createSingleRoomPlan();
      const wallId = getWallAt(plan, 200, 0).id;
      const labels = getLengthLabels(plan, { selection: { type: 'wall', wallId, side } });
      expect(labels.filter(({ key }) => key.includes(wallId))).toMatchObject([
        { variant: 'pill', text: '3.80 m', minScale: 0 },
      ]);
    },
  );

  test('a selected opening shows its two distances in place of its wall length', () => {
    const plan = withOpening(createSingleRoomPlan(), 100, 0, { id: 'door' });
    const labels = getLengthLabels(plan, { selection: { type: 'opening', openingId: 'door' } });
    expect(labels.filter((label) => label.line.start.y < 0)).toMatchObject([
      { text: '50 cm', target: { type: 'openingDistance', end: 'start' } },
      { text: '2.50 m', target: { type: 'openingDistance', end: 'end' } },
    ]);
  });

  test('both distances of an opening that fills its wall show at every zoom', () => {
    const plan = withOpening(createSingleRoomPlan(), 200, 0, { id: 'door', widthCm: 380 });
    const labels = getLengthLabels(plan, { selection: { type: 'opening', openingId: 'door' } });
    expect(labels.filter((label) => label.variant === 'pill').map((label) => label.minScale)).toEqual([0, 0]);
  });

  test('a hidden wall has no label', () => {
    const plan = createSingleRoomPlan();
    expect(getLengthLabels(plan, { hiddenIds: [getWallAt(plan, 200, 0).id] })).toHaveLength(3);
  });
});

describe('room labels', () => {
  test('a rectangular room has its name and floor area in the middle', () => {
    const label = getRoomLabelAt(withRoom(createSingleRoomPlan(), 200, 150, { label: 'Study' }), 200, 150);
    expect(label).toMatchObject({ name: 'Study', areaText: '10.64 m²' });
    expect([label.anchor.x, label.anchor.y].map(Math.round)).toEqual([200, 150]);
  });

  test.each([
    [
      'an L',
      createWallChain([
        [0, 0],
        [150, 0],
        [150, 650],
        [800, 650],
        [800, 800],
        [0, 800],
        [0, 0],
      ]),
    ],
    ['a ring', [...createWallRectangle([0, 0], 800, 800), ...createWallRectangle([150, 150], 500, 500)]],
  ])('the label of %s is on its floor as soon as it shows', (_, walls) => {
    const plan = withRoom(createPlanFromWalls(walls), 75, 75, { label: 'Hall' });
    const label = getRoomLabelAt(plan, 75, 75);
    const { floorRings } = getPlanGeometry(plan).rooms.get(getRoomAt(plan, 75, 75).id)!;
    const corners = getPlanCorners(label, label.minScale * 1.01);
    expect(corners.filter((corner) => !isPointInRings(corner, floorRings))).toEqual([]);
    expect(label.minScale).toBeLessThan(0.4);
  });

  test('a label moves off a door swing', () => {
    const plan = withOpening(createSingleRoomPlan(), 0, 150, { id: 'door', widthCm: 160 });
    const [swing] = getDoorSwingPolygons(getWallAt(plan, 0, 150), plan.openings.door);
    expect(doPolygonsOverlap(getPlanCorners(getRoomLabelAt(plan, 200, 150), 0.4), swing)).toBe(false);
  });

  test('the label of a narrow corridor runs along it', () => {
    const plan = withRoom(createPlanFromWalls(createWallRectangle([0, 0], 100, 600)), 50, 50, {
      label: 'Corridor',
    });
    expect(getRoomLabelAt(plan, 50, 50).angleDeg).toBe(-90);
  });

  test('both lines keep a contrast of 4.5 on any floor', () => {
    const plan = createSingleRoomPlan();
    fc.assert(
      fc.property(fc.nat(0xffffff), (rgb) => {
        const floorColor = `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
        const { color, areaColor } = getRoomLabelAt(withRoom(plan, 200, 150, { floorColor }), 200, 150);
        return [color, areaColor].every((ink) => getContrastRatio(ink, floorColor) >= 4.5);
      }),
      { ...SEEDED, numRuns: 200 },
    );
  });

  test('a solid block has no label', () => {
    const plan = withRoom(createSingleRoomPlan(), 200, 150, { kind: 'solid' });
    expect(getLabels(plan).filter((label) => label.type === 'room')).toEqual([]);
  });
});

test('a region bounds the number of labels, keeping those nearest its centre', () => {
  const walls = Array.from({ length: 400 }, (_, index) => ({
    x1: 0,
    y1: index * 100,
    x2: 300,
    y2: index * 100,
  }));
  const region = { bounds: { minX: 0, minY: 0, maxX: 300, maxY: 40000 }, maxScale: 1 };
  const labels = getLabels(createPlanFromWalls(walls), { region });
  expect(labels).toHaveLength(MAX_REGION_LABEL_COUNT);
  expect(labels.filter((label) => Math.abs(label.anchor.y - 20000) > 7100)).toEqual([]);
});

describe('findLabelAt', () => {
  const plan = createSingleRoomPlan();
  const labels = getLabels(plan);
  const transform = { scale: 1, offsetX: 0, offsetY: 0 };

  test.each([-18, -60])('a tap at y = %d is within the 44 point target of the top label', (y) => {
    const expected = { type: 'wallFace', wallId: getWallAt(plan, 200, 0).id, side: 'right' };
    expect(findLabelAt(labels, transform, { x: 220, y })).toEqual(expected);
  });

  test('a tap on the wall is not a tap on its label', () => {
    expect(findLabelAt(labels, transform, { x: 200, y: -11 })).toBeNull();
  });

  test('a label that is hidden at this zoom takes no tap', () => {
    expect(findLabelAt(labels, { ...transform, scale: 0.05 }, { x: 10, y: -17 })).toBeNull();
  });
});
