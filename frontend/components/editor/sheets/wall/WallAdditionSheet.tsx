import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { describeWallSide, type SheetOfType } from '@/domain/editor';
import { addOpening } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';
import type { OpeningType } from '@/types/plan';

import { EditorSheetHeader } from '../EditorSheetHeader';

export function WallAdditionSheet({
  sheet: { wallId, side },
}: {
  sheet: SheetOfType<'wallAddition'>;
}): ReactElement {
  const { plan, units, applyEdit, showSheet, pushSheet } = useEditor();

  function addOpeningOfType(type: OpeningType): void {
    const result = addOpening(plan, { wallId, side, type, style: 'single', units });
    if (applyEdit(result) && result.status === 'applied')
      showSheet({ type: 'opening', openingId: result.openingId });
  }

  return (
    <>
      <EditorSheetHeader title="Add to this wall" subtitle={describeWallSide(plan, { wallId, side })} />
      <View>
        <ListRow icon="glyph-door" title="Door" onPress={() => addOpeningOfType('door')} />
        <ListRow icon="glyph-window" title="Window" onPress={() => addOpeningOfType('window')} />
        <ListRow
          icon="glyph-column"
          title="Chimney breast or pillar"
          onPress={() => pushSheet({ type: 'solidBlock', againstWall: { wallId, side } })}
        />
      </View>
    </>
  );
}
