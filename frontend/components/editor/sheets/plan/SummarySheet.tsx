import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, radii, useTheme } from '@/components/ui';
import { getColorName } from '@/domain/colors';
import { FLOOR_MATERIAL_LABELS, getRoomName } from '@/domain/editor';
import { getAreaSummary, type RoomAreaSummary } from '@/domain/edits';
import { formatArea, formatLength } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { PagedList } from '../PagedList';
import { TileRow, ValueTile } from '../ValueTile';
import { PICTURE_SIZE, RoomPicture } from './SelectionRow';

export function SummarySheet(): ReactElement {
  const { colors } = useTheme();
  const { plan, units, pushSheet } = useEditor();
  const { indoorRooms, outdoorRooms, indoorAreaCm2, outdoorAreaCm2, paints } = getAreaSummary(plan);
  const hasRooms = indoorRooms.length + outdoorRooms.length > 0;

  function renderRoom({ roomId, floorAreaCm2, perimeterCm }: RoomAreaSummary): ReactElement {
    const room = plan.rooms[roomId];
    return (
      <ListRow
        key={roomId}
        title={getRoomName(room)}
        subtitle={`${FLOOR_MATERIAL_LABELS[room.floorMaterial]} · ${formatLength(perimeterCm, units)} around`}
        value={formatArea(floorAreaCm2, units)}
        leading={<RoomPicture room={room} />}
        trailing={null}
        onPress={() => pushSheet({ type: 'room', roomId })}
      />
    );
  }

  return (
    <>
      <EditorSheetHeader
        title="Summary"
        subtitle={hasRooms ? 'Measured inside the walls' : 'Close a room to see its area here'}
      />
      <TileRow>
        <ValueTile label="Indoor floor" value={formatArea(indoorAreaCm2, units)} />
        {outdoorRooms.length > 0 && <ValueTile label="Outdoor" value={formatArea(outdoorAreaCm2, units)} />}
      </TileRow>
      <PagedList title="Rooms" items={indoorRooms} renderItem={renderRoom} />
      <PagedList title="Outdoor" items={outdoorRooms} renderItem={renderRoom} />
      <PagedList
        title="Wall paint, less doors and windows"
        items={paints}
        renderItem={({ color, areaCm2 }) => (
          <ListRow
            key={color}
            title={getColorName(color)}
            subtitle={getColorName(color) === color ? 'Custom colour' : color}
            value={formatArea(areaCm2, units)}
            leading={<View style={[styles.paint, { backgroundColor: color, borderColor: colors.outline }]} />}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  paint: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
