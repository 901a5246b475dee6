import type { OpeningStyle, OpeningType } from '@/types/plan';

import { findHostWall, startOpeningPlacement } from '../drags/positionOpening';
import { resolveTap } from '../hitTesting/resolveTap';
import type { ToolBehavior } from '../types';
import { startOpeningDrag } from './selectBehavior';

export function createOpeningBehavior(type: OpeningType, style: OpeningStyle): ToolBehavior {
  const placement = startOpeningPlacement(type, style);
  return {
    handleTap(context, point) {
      const effect = resolveTap(context, point);
      const isOnOpening = effect.type === 'select' && effect.selection?.type === 'opening';
      const isOnDistance = effect.type === 'lengthPress' && effect.target.type === 'openingDistance';
      if (isOnOpening || isOnDistance) return { effects: [effect] };

      const frame = findHostWall(context, point) && placement(context, { point, isSnapping: true });
      return frame ? frame.finish() : { effects: [{ type: 'select', selection: null }] };
    },

    startDrag: (context, point) => startOpeningDrag(context, point) ?? placement,
  };
}
