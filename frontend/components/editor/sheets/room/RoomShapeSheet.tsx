import type { ReactElement } from 'react';

import { createRoomPlacement, findLatestRoomId, type SheetOfType } from '@/domain/editor';
import { addRoomShape, type RoomShape } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { RoomShapeForm } from '../RoomShapeForm';

/** The first room is added at once. A later one goes on to be placed beside an existing room. */
export function RoomShapeSheet({ sheet }: { sheet: SheetOfType<'roomShape'> }): ReactElement {
  const { plan, units, applyEdit, showSheet, popSheet, getViewCenter, fitPlanAfterSheets } = useEditor();
  const adjacentRoomId = sheet.adjacentRoomId ?? findLatestRoomId(plan);

  function addRoom(shape: RoomShape): void {
    fitPlanAfterSheets();
    if (adjacentRoomId)
      return showSheet({
        type: 'roomPlacement',
        placement: createRoomPlacement(plan, shape, adjacentRoomId),
      });
    const result = addRoomShape(plan, { shape, center: getViewCenter() });
    if (applyEdit(result) && result.status === 'applied')
      showSheet({ type: 'roomName', roomId: result.roomId });
  }

  return (
    <RoomShapeForm
      units={units}

      submitLabel={adjacentRoomId ? 'Place room' : 'Add room'}
      onSubmit={addRoom}
      onClose={popSheet}
    />
  );
}
