import type { ReactElement } from 'react';

import { getColorName } from '@/domain/colors';
import { getRoomName, type SheetOfType } from '@/domain/editor';
import { updateRoom } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { ColorPicker } from '../../colors/ColorPicker';
import { EditorSheetHeader } from '../EditorSheetHeader';

export function FloorColorSheet({ sheet: { roomId } }: { sheet: SheetOfType<'floorColor'> }): ReactElement {
  const { plan, applyEdit } = useEditor();
  const room = plan.rooms[roomId];
  return (
    <>
      <EditorSheetHeader
        title="Floor colour"
        subtitle={`${getColorName(room.floorColor)} · ${getRoomName(room)}`}
      />
      <ColorPicker
        surface="floor"
        color={room.floorColor}
        onChange={(floorColor) => applyEdit(updateRoom(plan, { roomId, floorColor }))}
      />
    </>
  );
}
