import { PHOTO_PLAN_RESULT } from '@/dev/testing/photoFixtures';
import { createTracedPlan, rescalePlan, setWallLength } from '@/domain/edits';
import {
  assertApplied,
  createPlan,
  getEditedPlan,
  getSideAt,
  RECTANGLE,
} from '@/domain/edits/testing/planFixtures';
import { EMPTY_PLAN } from '@/domain/plan';

import { FULL_PHOTO_CORNERS, moveCropCorner, rotateCropCorners } from './crop';
import { getPinchZoom, NO_ZOOM } from './photoLayout';
import { clampToCrop, isScaleLineLongEnough } from './scaleLine';
import { anchorTracing, createTracing, getTracingScale } from './tracing';

describe('crop', () => {
  const insetCorners = moveCropCorner(FULL_PHOTO_CORNERS, 0, { x: 0.2, y: 0.1 }, 'rectangle');

  test('a rectangle’s corner takes its neighbours along', () => {
    expect(insetCorners).toEqual([
      { x: 0.2, y: 0.1 },
      { x: 1, y: 0.1 },
      { x: 1, y: 1 },
      { x: 0.2, y: 1 },
    ]);
  });

  test('a corner stops at the edge of the photo', () => {
    expect(moveCropCorner(FULL_PHOTO_CORNERS, 1, { x: 1.3, y: 0.2 }, 'quadrilateral')[1]).toEqual({
      x: 1,
      y: 0.2,
    });
  });

  test('a move that would fold the crop changes nothing', () => {
    expect(moveCropCorner(FULL_PHOTO_CORNERS, 0, { x: 0.7, y: 0.7 }, 'quadrilateral')).toBe(
      FULL_PHOTO_CORNERS,
    );
  });

  test('a rectangle’s corner cannot pass the opposite one', () => {
    expect(moveCropCorner(insetCorners, 2, { x: 0, y: 0 }, 'rectangle')).toBe(insetCorners);
  });

  test('a quarter turn keeps the same part of the photo, starting from the new top left', () => {
    expect(rotateCropCorners(insetCorners)).toEqual([
      { x: 0, y: 0.2 },
      { x: 0.9, y: 0.2 },
      { x: 0.9, y: 1 },
      { x: 0, y: 1 },
    ]);
  });

  test('an end of the marked wall stays inside the crop', () => {
    expect(clampToCrop({ x: 0, y: 1 }, insetCorners)).toEqual({ x: 0.2, y: 1 });
  });

  test('a mark of a few pixels is too short', () => {
    expect(
      isScaleLineLongEnough(
        [
          { x: 0.5, y: 0.5 },
          { x: 0.52, y: 0.5 },
        ],
        FULL_PHOTO_CORNERS,
      ),
    ).toBe(false);
  });
});

describe('getPinchZoom', () => {
  const view = { width: 300, height: 400 };
  const start = { zoom: NO_ZOOM, focus: { x: 100, y: 100 } };

  test('keeps the same point between the fingers', () => {
    expect(getPinchZoom(start, 2, { x: 120, y: 100 }, view)).toEqual({
      scale: 2,
      offsetX: -80,
      offsetY: -100,
    });
  });

  test('pinching in stops at the fitted view', () => {
    expect(getPinchZoom(start, 0.5, { x: 200, y: 200 }, view)).toEqual(NO_ZOOM);
  });
});

describe('getTracingScale', () => {
  const plan = createTracedPlan(PHOTO_PLAN_RESULT, 'metric');
  const tracing = createTracing(PHOTO_PLAN_RESULT.tracing, plan);
  const topFace = getSideAt(plan, 200, 110);
  const rescale = assertApplied(rescalePlan(plan, { ...topFace, lengthCm: 600 }));

  test('follows a rescale that was made on another device', () => {
    expect(getTracingScale(tracing, rescale.plan)).toBeCloseTo(1.5, 4);
  });

  test('follows the undoing of a rescale', () => {
    expect(getTracingScale(anchorTracing(tracing, plan, rescale.factor), plan)).toBeCloseTo(1, 4);
  });

  test('ignores a typed length that moves most of the walls', () => {
    const editedPlan = getEditedPlan(setWallLength(plan, { ...topFace, lengthCm: 450, movingEnd: 'end' }));
    expect(getTracingScale(tracing, editedPlan)).toBeCloseTo(1, 4);
  });

  test('keeps the last scale when every wall is deleted', () => {
    expect(getTracingScale(anchorTracing(tracing, plan, rescale.factor), EMPTY_PLAN)).toBe(1.5);
  });

  test('follows the undoing of a rescale of walls that were all redrawn', () => {
    const redrawnPlan = createPlan([RECTANGLE]);
    expect(getTracingScale(anchorTracing(tracing, redrawnPlan, 2), redrawnPlan)).toBeCloseTo(1, 4);
  });
});
