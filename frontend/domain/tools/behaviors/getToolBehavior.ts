import { startRoomDrawing } from '../drags/drawRoom';
import { startWallDrawing } from '../drags/drawWall';
import type { Tool, ToolBehavior, ToolContext } from '../types';
import { measureBehavior } from './measureBehavior';
import { createOpeningBehavior } from './openingBehavior';
import { createPaintBehavior } from './paintBehavior';
import { selectBehavior, startSelectedItemDrag } from './selectBehavior';

function getEditingBehavior(tool: Exclude<Tool, { name: 'measure' }>): ToolBehavior {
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

/** A product can be added in any tool, so the selected item drags in all that edit. */
export function getToolBehavior({ tool, isReadOnly }: ToolContext): ToolBehavior {
  if (tool.name === 'measure') return measureBehavior;
  if (isReadOnly) return { ...selectBehavior, startDrag: () => null };
  const behavior = getEditingBehavior(tool);
  return {
    ...behavior,
    startDrag: (context, point, tape) =>
      startSelectedItemDrag(context, point) ?? behavior.startDrag(context, point, tape),
  };
}
