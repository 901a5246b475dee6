import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, spacing, TextField } from '@/components/ui';
import { getRoomNameSuggestions, normalizeRoomLabel, type SheetOfType } from '@/domain/editor';
import { updateRoom } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';
import { LIMITS } from '@/types/limits.generated';

import { EditorSheetHeader } from '../EditorSheetHeader';

export function RoomNameSheet({ sheet: { roomId } }: { sheet: SheetOfType<'roomName'> }): ReactElement {
  const { plan, applyEdit, popSheet } = useEditor();
  const room = plan.rooms[roomId];
  const [text, setText] = useState(room.label ?? '');
  const hasUnsavedTextRef = useRef(false);

  function saveLabel(labelText: string): boolean {
    hasUnsavedTextRef.current = false;
    return applyEdit(updateRoom(plan, { roomId, label: normalizeRoomLabel(labelText) }));
  }

  function saveAndClose(labelText: string): void {
    if (saveLabel(labelText)) popSheet();
  }

  // A swipe, the back button or a tap on the plan also closes the sheet, and must not lose typed text.
  const saveUnsavedText = useEffectEvent(() => {
    if (hasUnsavedTextRef.current) saveLabel(text);
  });
  useEffect(() => () => saveUnsavedText(), []);

  return (
    <>
      <EditorSheetHeader title="Name" />
      <View style={styles.form}>
        <View style={styles.field}>
          <TextField
            label="Room name"
            value={text}
            maxLength={LIMITS.maxRoomLabelLength}
            autoCapitalize="sentences"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={(newText) => {
              hasUnsavedTextRef.current = true;
              setText(newText);
            }}
            onSubmitEditing={() => saveAndClose(text)}
          />
        </View>
        <Button label="Save" onPress={() => saveAndClose(text)} />
      </View>
      <View style={styles.suggestions}>
        {getRoomNameSuggestions(plan, room.kind, roomId).map((name) => (
          <Chip key={name} label={name} isSelected={name === text} onPress={() => saveAndClose(name)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
