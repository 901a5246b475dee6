import type { ReactElement } from 'react';

import { AppText, Button, Chip, ChipRow, SegmentedControl } from '@/components/ui';
import {
  getLimitMessage,
  getRoomNameSuggestions,
  type RoomPlacement,
  type SheetOfType,
} from '@/domain/editor';
import { addAdjacentRoom } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';

const DIRECTION_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'up', label: 'Above' },
  { value: 'down', label: 'Below' },
  { value: 'right', label: 'Right' },
] as const;

/** The canvas previews the placement, and a tap on a room there makes it the neighbour. */
export function RoomPlacementSheet({
  sheet: { placement },
}: {
  sheet: SheetOfType<'roomPlacement'>;
}): ReactElement {
  const { plan, units, applyEdit, replaceSheet, closeSheets } = useEditor();
  const result = addAdjacentRoom(plan, placement);
  const isSideBySide = placement.direction === 'left' || placement.direction === 'right';
  const changePlacement = (changes: Partial<RoomPlacement>): void =>
    replaceSheet({ type: 'roomPlacement', placement: { ...placement, ...changes } });

  return (
    <>
      <EditorSheetHeader
        title={`Next to ${plan.rooms[placement.roomId].label ?? 'this room'}`}
        subtitle="Or tap another room"
      />
      <SegmentedControl
        label="Side"
        options={DIRECTION_OPTIONS}
        value={placement.direction}
        onChange={(direction) => changePlacement({ direction })}
      />
      <SegmentedControl
        label="Line up"
        options={[
          { value: 'start', label: isSideBySide ? 'Line up top' : 'Line up left' },
          { value: 'end', label: isSideBySide ? 'Line up bottom' : 'Line up right' },
        ]}
        value={placement.alignment}
        onChange={(alignment) => changePlacement({ alignment })}
      />
      <ChipRow>
        {getRoomNameSuggestions(plan, 'indoor').map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === placement.label}
            onPress={() => changePlacement({ label: label === placement.label ? undefined : label })}
          />
        ))}
      </ChipRow>
      {result.status === 'refused' && (
        <AppText role="alert" variant="caption" color="dangerText">
          {getLimitMessage(result.reason, units)}
        </AppText>
      )}
      <Button
        label="Add room"
        isDisabled={result.status === 'refused'}
        onPress={() => {
          if (applyEdit(result)) closeSheets();
        }}
      />
    </>
  );
}
