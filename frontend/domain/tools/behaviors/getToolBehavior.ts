import { startRoomDrawing } from '../drags/drawRoom';
import { startWallDrawing } from '../drags/drawWall';
import type { ToolBehavior, ToolContext } from '../types';
import { measureBehavior } from './measureBehavior';
import { createOpeningBehavior } from './openingBehavior';
import { createPaintBehavior } from './paintBehavior';
import { selectBehavior } from './selectBehavior';

export function getToolBehavior({ tool, isReadOnly }: ToolContext): ToolBehavior {
  if (tool.name === 'measure') return measureBehavior;
  if (isReadOnly) return { ...selectBehavior, startDrag: () => null };

  switch (tool.name) {
    case 'select':
      return selectBehavior;
    case 'wall':
      return {
        ...selectBehavior,
        startDrag: (context, point) => startWallDrawing(context, point, tool.wallKind),
      };
    case 'room':
      return { ...selectBehavior, startDrag: startRoomDrawing };
    case 'door':
    case 'window':
      return createOpeningBehavior(tool.name, tool.style);
    case 'paint':
      return createPaintBehavior(tool.color, tool.floorMaterial);
  }
}
