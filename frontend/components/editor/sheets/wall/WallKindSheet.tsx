import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WALL_KIND_LABELS, WALL_KINDS, type SheetOfType } from '@/domain/editor';
import { setWallKind } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';
import type { WallKind } from '@/types/plan';

import { ChoiceRow } from '../ChoiceRow';
import { EditorSheetHeader } from '../EditorSheetHeader';

const EXPLANATIONS: Record<WallKind, string> = {
  wall: 'Takes doors, windows and paint',
  railing: 'The low edge of a balcony or stairs',
  divider: 'A line between open-plan zones',
};

export function WallKindSheet({ sheet: { wallId } }: { sheet: SheetOfType<'wallKind'> }): ReactElement {
  const { plan, applyEdit, popSheet } = useEditor();
  return (
    <>
      <EditorSheetHeader title="Wall type" />
      <View>
        {WALL_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            icon={`glyph-${kind}`}
            title={WALL_KIND_LABELS[kind]}
            subtitle={EXPLANATIONS[kind]}
            isSelected={kind === plan.walls[wallId].kind}
            onPress={() => {
              if (applyEdit(setWallKind(plan, { wallId, kind }))) popSheet();
            }}
          />
        ))}
      </View>
    </>
  );
}
