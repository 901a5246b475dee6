import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';
import { getColorName } from '@/domain/colors';
import { findPaintableSide, FLOOR_MATERIAL_LABELS, getRoomName, type SheetOfType } from '@/domain/editor';
import { canDeleteRoom, deleteRoom, getSolidBlockSize, updateRoom } from '@/domain/edits';
import { getPlanGeometry } from '@/domain/plan';
import { formatArea, formatLength, formatSize } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { MaterialPicker } from '../../colors/MaterialPicker';
import { QuickColors } from '../../colors/QuickColors';
import { SwatchRow } from '../../colors/Swatch';
import { EditorSheetHeader } from '../EditorSheetHeader';
import { ActionRow, SheetAction } from '../SheetAction';
import { TileRow, ValueTile } from '../ValueTile';

export function RoomSheet({ sheet: { roomId } }: { sheet: SheetOfType<'room'> }): ReactElement {
  const { plan, units, isReadOnly, applyEdit, pushSheet } = useEditor();
  const room = plan.rooms[roomId];
  const geometry = getPlanGeometry(plan).rooms.get(roomId);
  const hasFloor = room.kind !== 'solid';
  const blockSize = hasFloor ? null : getSolidBlockSize(plan, roomId);
  const paintableSide = hasFloor ? findPaintableSide(plan, roomId) : null;
  const floorDescription = `${getColorName(room.floorColor)} · ${FLOOR_MATERIAL_LABELS[room.floorMaterial]}`;

  return (
    <>
      <EditorSheetHeader
        title={getRoomName(room)}
        subtitle={hasFloor ? floorDescription : 'No floor area'}
        accessory={
          !isReadOnly && (
            <Chip
              label={room.label ? 'Rename' : 'Name'}
              icon="pencil"
              onPress={() => pushSheet({ type: 'roomName', roomId })}
            />
          )
        }
      />
      {hasFloor && !isReadOnly && (
        <>
          <SwatchRow>
            <QuickColors
              surface="floor"
              color={room.floorColor}
              onChange={(floorColor) => applyEdit(updateRoom(plan, { roomId, floorColor }))}
              onShowMore={() => pushSheet({ type: 'floorColor', roomId })}
            />
          </SwatchRow>
          <MaterialPicker
            color={room.floorColor}
            material={room.floorMaterial}
            onChange={(floorMaterial) => applyEdit(updateRoom(plan, { roomId, floorMaterial }))}
          />
        </>
      )}
      {hasFloor && geometry && (
        <TileRow>
          <ValueTile
            label={room.kind === 'outdoor' ? 'Outdoor area' : 'Floor area'}
            value={formatArea(geometry.floorAreaCm2, units)}
          />
          <ValueTile label="Perimeter" value={formatLength(geometry.perimeterCm, units)} />
        </TileRow>
      )}
      {blockSize && (
        <TileRow>
          <ValueTile
            label="Width × depth"
            value={`${formatSize(blockSize.widthCm, units)} × ${formatSize(blockSize.depthCm, units)}`}
            onPress={isReadOnly ? undefined : () => pushSheet({ type: 'solidBlockSize', roomId })}
          />
        </TileRow>
      )}
      {!isReadOnly && (
        <ActionRow>
          {paintableSide && (
            <SheetAction
              label="Paint walls"
              icon="color-fill-outline"
              onPress={() => pushSheet({ type: 'wallColor', ...paintableSide, scope: 'room' })}
            />
          )}
          {hasFloor && (
            <SheetAction
              label="Add room"
              icon="duplicate-outline"
              onPress={() => pushSheet({ type: 'roomShape', adjacentRoomId: roomId })}
            />
          )}
          <SheetAction
            label="Type"
            icon="home-outline"
            onPress={() => pushSheet({ type: 'roomKind', roomId })}
          />
          {canDeleteRoom(plan, roomId) && (
            <SheetAction
              label="Delete"
              icon="trash-outline"
              isDestructive
              onPress={() => applyEdit(deleteRoom(plan, { roomId }))}
            />
          )}
        </ActionRow>
      )}
    </>
  );
}
