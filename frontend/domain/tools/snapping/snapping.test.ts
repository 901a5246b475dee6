import { getAngleDeg, subtractPoints } from '@/domain/geometry';

import { createRoomPlan, createTestPlan, getLiveLengths, ROOM_LINES } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';
import type { ToolContext } from '../types';

function drawTo(context: Partial<ToolContext>, from: [number, number], to: [number, number]) {
  return new TestEditor({ tool: { name: 'wall', wallKind: 'wall' }, ...context })
    .press(...from)
    .moveTo(...to);
}

const plan = createRoomPlan();

describe('the end of a wall', () => {
  it('snaps to a corner', () => {
    expect(drawTo({ plan }, [700, 500], [420, 315]).preview?.snap).toMatchObject({
      kind: 'end',
      point: { x: 400, y: 300 },
    });
  });

  it('snaps to a midpoint', () => {
    expect(drawTo({ plan }, [0, 0], [395, 160]).preview?.snap).toMatchObject({
      kind: 'midpoint',
      point: { x: 400, y: 150 },
    });
  });

  it('meets a wall squarely', () => {
    expect(drawTo({ plan }, [120, 0], [135, 285]).preview?.snap).toMatchObject({
      kind: 'wall',
      point: { x: 120, y: 300 },
    });
  });

  it('stays square rather than bend to a midpoint beside it', () => {
    expect(drawTo({ plan }, [185, 120], [197, 298]).preview?.focus).toEqual({ x: 190, y: 300 });
  });

  it('stays square rather than bend to a junction beside it', () => {
    const planWithBranch = createTestPlan({ ...ROOM_LINES, branch: [150, 300, 150, 500] });
    expect(drawTo({ plan: planWithBranch }, [120, 0], [122, 298]).preview?.focus).toEqual({ x: 120, y: 300 });
  });

  it('stops in line with another corner and reports the guide', () => {
    const openPlan = createTestPlan({ top: [0, 0, 400, 0], right: [400, 0, 400, 300] });
    expect(drawTo({ plan: openPlan }, [400, 300], [12, 310]).preview?.snap).toMatchObject({
      kind: 'alignment',
      point: { x: 0, y: 300 },
      guides: [{ source: { x: 0, y: 0 } }],
    });
  });

  it('keeps to 15° steps', () => {
    const { preview } = drawTo({}, [0, 0], [300, 200]);
    expect(preview?.snap?.kind).toBe('angle');
    expect(getAngleDeg(preview!.focus)).toBeCloseTo(30);
  });

  it('is square to a slanted wall that it continues', () => {
    const { preview } = drawTo(
      { plan: createTestPlan({ slanted: [0, 0, 400, 300] }) },
      [400, 300],
      [240, 560],
    );
    expect(getAngleDeg(subtractPoints(preview!.focus, { x: 400, y: 300 }))).toBeCloseTo(126.87);
  });
});

describe('the snap distance', () => {
  it.each([0.2, 0.5, 2])('is the same on the screen at scale %d', (scale) => {
    const getKindAt = (distancePx: number) =>
      drawTo({ plan, scale }, [900, 800], [400 + distancePx / scale, 300 + distancePx / scale]).preview?.snap
        ?.kind;
    expect(getKindAt(11)).toBe('end');
    expect(getKindAt(15)).not.toBe('end');
  });
});

describe('a free length', () => {
  it('rounds more finely as the plan is zoomed in', () => {
    const lengths = [0.4, 1, 4].flatMap((scale) =>
      getLiveLengths(drawTo({ scale }, [0, 0], [243.2, 0]).preview),
    );
    expect(lengths).toEqual([240, 245, 243]);
  });

  it('rounds to inches in imperial', () => {
    expect(getLiveLengths(drawTo({ units: 'imperial' }, [0, 0], [303, 0]).preview)).toEqual([304.8]);
  });
});

describe('the haptic tick', () => {
  it('plays once for each new target', () => {
    const editor = drawTo({ plan }, [120, 0], [120, 100]).moveTo(122, 200).moveTo(120, 295).moveTo(123, 302);
    expect(editor.getEffects('snapChanged')).toHaveLength(2);
  });

  it('is silent while snapping is off', () => {
    const editor = drawTo({ plan }, [120, 0], [120, 100]).press(700, 700, 1).moveTo(400, 300);
    expect(editor.getEffects('snapChanged')).toHaveLength(1);
  });
});
