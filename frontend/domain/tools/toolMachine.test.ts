import fc from 'fast-check';

import { findPlanViolation } from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';

import { drawDragPreview } from './preview/previewShapes';
import { getLabelLengths, getLiveLengths } from './testing/plans';
import { TestEditor } from './testing/TestEditor';
import type { Tool } from './types';

const flat = createTwoBedroomFlat();
const visibleBounds = { minX: -400, minY: -400, maxX: 1200, maxY: 1200 };

const tools = fc.constantFrom<Tool>(
  { name: 'select' },
  { name: 'wall', wallKind: 'wall' },
  { name: 'wall', wallKind: 'divider' },
  { name: 'room' },
  { name: 'door', style: 'single' },
  { name: 'window', style: 'double' },
  { name: 'paint', color: '#AA0000', floorMaterial: null },
  { name: 'measure' },
);
const anyPoints = fc.tuple(fc.integer({ min: -200, max: 1000 }), fc.integer({ min: -300, max: 1100 }));
const wallPoints = fc
  .tuple(fc.constantFrom(...Object.values(flat.walls)), fc.constantFrom(0, 0.3, 0.5, 1))
  .map(([{ x1, y1, x2, y2 }, ratio]): [number, number] => [x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio]);
const points = fc.oneof(anyPoints, wallPoints);
const gestures = fc.record({ tool: tools, from: points, to: points, isSnapping: fc.boolean() });

it('draws finite shapes and leaves a valid plan after any sequence of gestures', () => {
  fc.assert(
    fc.property(fc.array(gestures, { minLength: 1, maxLength: 6 }), (sequence) => {
      const editor = new TestEditor({ plan: flat, visibleBounds });
      for (const { tool, from, to, isSnapping } of sequence) {
        editor
          .updateContext({ tool })
          .press(...from)
          .moveTo(...to);
        if (!isSnapping) editor.press(2000, 2000, 1);
        const shapes = editor.preview ? drawDragPreview(editor.preview, editor.context.scale) : [];
        expect(shapes.map(({ path }) => path).join()).not.toMatch(/NaN|Infinity/);
        editor.release().release(1);
        expect(findPlanViolation(editor.context.plan)).toBeNull();
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

it('shows, while a wall of a flat is dragged, lengths that are labels after release', () => {
  const walls = fc.constantFrom(...Object.values(flat.walls));
  fc.assert(
    fc.property(walls, fc.constantFrom(-60, -40, 40, 60), ({ x1, y1, x2, y2 }, shiftCm) => {
      const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2];
      const editor = new TestEditor({ plan: flat, visibleBounds })
        .press(x, y)
        .moveTo(x + shiftCm, y + shiftCm);
      fc.pre(editor.preview?.hasLoupe === false);
      const liveLengths = getLiveLengths(editor.preview);
      const { plan } = editor.release().context;
      const labelLengths = Object.keys(plan.walls).flatMap((wallId) => getLabelLengths(plan, wallId));
      expect(labelLengths).toEqual(expect.arrayContaining(liveLengths));
    }),
    { seed: 1, numRuns: 150 },
  );
});
