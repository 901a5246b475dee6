import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui';
import { getRoomName, type SheetOfType } from '@/domain/editor';
import { updateRoom } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';
import type { RoomKind } from '@/types/plan';

import { ChoiceRow } from '../ChoiceRow';
import { EditorSheetHeader } from '../EditorSheetHeader';

const OPTIONS: { kind: RoomKind; title: string; subtitle: string; icon: IconName }[] = [
  { kind: 'indoor', title: 'Indoor', subtitle: 'Counts towards the floor area', icon: 'home-outline' },
  {
    kind: 'outdoor',
    title: 'Outdoor',
    subtitle: 'A balcony or terrace, listed apart',
    icon: 'sunny-outline',
  },
  { kind: 'solid', title: 'Solid', subtitle: 'A column, shaft or chimney breast', icon: 'glyph-column' },
];

export function RoomKindSheet({ sheet: { roomId } }: { sheet: SheetOfType<'roomKind'> }): ReactElement {
  const { plan, applyEdit, popSheet } = useEditor();
  const room = plan.rooms[roomId];
  return (
    <>
      <EditorSheetHeader title="Room type" subtitle={getRoomName(room)} />
      <View>
        {OPTIONS.map(({ kind, ...option }) => (
          <ChoiceRow
            key={kind}
            {...option}
            isSelected={kind === room.kind}
            onPress={() => {
              if (applyEdit(updateRoom(plan, { roomId, kind }))) popSheet();
            }}
          />
        ))}
      </View>
    </>
  );
}
