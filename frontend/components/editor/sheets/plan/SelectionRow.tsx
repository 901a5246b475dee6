import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloorPreview } from '@/components/drawing';
import { IconTile, ListRow, type IconName } from '@/components/ui';
import { describeSelection } from '@/domain/editor';
import type { Selection } from '@/domain/tools/types';
import { useEditor } from '@/hooks/editor';
import type { Plan, Room } from '@/types/plan';

export const PICTURE_SIZE = 44;

export function RoomPicture({ room }: { room: Room }): ReactElement {
  if (room.kind === 'solid') return <IconTile icon="glyph-column" tone="neutral" size={PICTURE_SIZE} />;
  return (
    <View style={styles.floor}>
      <FloorPreview
        material={room.floorMaterial}
        color={room.floorColor}
        width={PICTURE_SIZE}
        height={PICTURE_SIZE}
      />
    </View>
  );
}

function getIconName(plan: Plan, selection: Exclude<Selection, { type: 'room' }>): IconName {
  if (selection.type === 'wall') return `glyph-${plan.walls[selection.wallId].kind}`;
  return selection.type === 'opening' ? `glyph-${plan.openings[selection.openingId].type}` : 'glyph-angle';
}

interface SelectionRowProps {
  selection: Selection;
  onPress: () => void;
}

export function SelectionRow({ selection, onPress }: SelectionRowProps): ReactElement {
  const { plan, units } = useEditor();
  const picture =
    selection.type === 'room' ? (
      <RoomPicture room={plan.rooms[selection.roomId]} />
    ) : (
      <IconTile icon={getIconName(plan, selection)} tone="neutral" size={PICTURE_SIZE} />
    );
  return <ListRow {...describeSelection(plan, selection, units)} leading={picture} onPress={onPress} />;
}

const styles = StyleSheet.create({
  floor: { borderRadius: PICTURE_SIZE * 0.3, overflow: 'hidden' },
});
