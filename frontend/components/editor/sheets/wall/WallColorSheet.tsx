import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { getColorName } from '@/domain/colors';
import { describeWallSide, getRoomName, type SheetOfType } from '@/domain/editor';
import {
  getFace,
  getPaintableAreaCm2,
  getRoomPaintableAreaCm2,
  getSideColor,
  paintRoomWalls,
  paintWallSide,
} from '@/domain/edits';
import { formatArea } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { ColorPicker } from '../../colors/ColorPicker';
import { EditorSheetHeader } from '../EditorSheetHeader';

const SCOPE_OPTIONS = [
  { value: 'side', label: 'This side' },
  { value: 'room', label: 'Whole room' },
] as const;

export function WallColorSheet({ sheet }: { sheet: SheetOfType<'wallColor'> }): ReactElement {
  const { plan, units, applyEdit } = useEditor();
  const { wallId, side } = sheet;
  const { roomId } = getFace(plan, sheet);
  const [scope, setScope] = useState(sheet.scope);
  const [hasChosenColor, setHasChosenColor] = useState(false);
  const paintedRoomId = scope === 'room' ? roomId : null;
  const color = getSideColor(plan.walls[wallId], side);
  const areaCm2 = paintedRoomId
    ? getRoomPaintableAreaCm2(plan, paintedRoomId)
    : getPaintableAreaCm2(plan, sheet);
  const surfaceName = paintedRoomId ? getRoomName(plan.rooms[paintedRoomId]) : describeWallSide(plan, sheet);

  // No-break spaces keep the figure with its unit when the subtitle wraps.
  const paintArea = `${formatArea(areaCm2, units)} to paint`.replaceAll(' ', '\u00A0');

  function paintWalls(newColor: string): void {
    setHasChosenColor(true);
    applyEdit(
      paintedRoomId
        ? paintRoomWalls(plan, { roomId: paintedRoomId, color: newColor })
        : paintWallSide(plan, { wallId, side, color: newColor }),
    );
  }

  function changeScope(newScope: typeof scope): void {
    setScope(newScope);
    // Choosing the colour first and the scope second must paint the room too.
    if (newScope === 'room' && roomId && hasChosenColor) applyEdit(paintRoomWalls(plan, { roomId, color }));
  }

  return (
    <>
      <EditorSheetHeader
        title="Wall colour"
        subtitle={`${getColorName(color)} · ${surfaceName} · ${paintArea}`}
      />
      {roomId && (
        <SegmentedControl label="Apply to" options={SCOPE_OPTIONS} value={scope} onChange={changeScope} />
      )}
      <ColorPicker surface="wall" color={color} onChange={paintWalls} />
    </>
  );
}
