import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import {
  describeSelection,
  getRoomName,
  listRooms,
  listRoomSelections,
  listSelectionsOutsideRooms,
  type SheetOfType,
} from '@/domain/editor';
import type { Selection } from '@/domain/tools/types';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { PagedList } from '../PagedList';
import { RoomPicture, SelectionRow } from './SelectionRow';

function SelectionList({ title, selections }: { title?: string; selections: Selection[] }): ReactElement {
  const { inspectSelection } = useEditor();
  return (
    <PagedList
      title={title}
      items={selections}
      renderItem={(selection, index) => (
        <SelectionRow key={index} selection={selection} onPress={() => inspectSelection(selection)} />
      )}
    />
  );
}

/** Leads to every sheet without a touch on the canvas, which a screen reader cannot explore. */
export function OutlineSheet(): ReactElement {
  const { plan, units, pushSheet } = useEditor();
  const isEmpty = Object.keys(plan.walls).length === 0;
  return (
    <>
      <EditorSheetHeader
        title="Rooms and walls"
        subtitle={isEmpty ? 'Nothing yet. Add a room with the Room tool.' : 'Choose a room to see its walls'}
      />
      <PagedList
        items={listRooms(plan)}
        renderItem={(room) => (
          <ListRow
            key={room.id}
            title={getRoomName(room)}
            subtitle={describeSelection(plan, { type: 'room', roomId: room.id }, units).subtitle}
            leading={<RoomPicture room={room} />}
            onPress={() => pushSheet({ type: 'roomOutline', roomId: room.id })}
          />
        )}
      />
      <SelectionList title="Outside any room" selections={listSelectionsOutsideRooms(plan)} />
    </>
  );
}

export function RoomOutlineSheet({ sheet: { roomId } }: { sheet: SheetOfType<'roomOutline'> }): ReactElement {
  const { plan } = useEditor();
  return (
    <>
      <EditorSheetHeader
        title={getRoomName(plan.rooms[roomId])}
        subtitle="Floor, furniture, walls, doors and windows"
      />
      <SelectionList selections={listRoomSelections(plan, roomId)} />
    </>
  );
}
