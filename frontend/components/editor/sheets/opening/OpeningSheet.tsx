import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import {
  getEndsOnScreen,
  getOpeningDimensions,
  getOpeningTitle,
  OPENING_DIMENSION_LABELS,
  OPENING_STYLE_LABELS,
  OPENING_TYPE_LABELS,
  type SheetOfType,
} from '@/domain/editor';
import {
  deleteOpening,
  duplicateOpening,
  flipOpeningHinge,
  flipOpeningSwing,
  getOpeningDistances,
  OPENING_STYLES,
  setOpeningStyle,
} from '@/domain/edits';
import { formatSize } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { ActionRow, SheetAction } from '../SheetAction';
import { TileRow, ValueTile } from '../ValueTile';

export function OpeningSheet({ sheet: { openingId } }: { sheet: SheetOfType<'opening'> }): ReactElement {
  const { plan, units, isReadOnly, applyEdit, pushSheet, replaceSheet } = useEditor();
  const opening = plan.openings[openingId];
  const distances = getOpeningDistances(plan, openingId);
  const hasLeaf = opening.type === 'door' && opening.style !== 'doorway';

  function duplicateAndSelect(): void {
    const result = duplicateOpening(plan, { openingId });
    if (applyEdit(result) && result.status === 'applied')
      replaceSheet({ type: 'opening', openingId: result.openingId });
  }

  return (
    <>
      <EditorSheetHeader
        title={isReadOnly ? getOpeningTitle(opening) : OPENING_TYPE_LABELS[opening.type]}
        subtitle={isReadOnly ? undefined : 'Drag it along the wall, or tap a distance'}
      />
      {!isReadOnly && (
        <ChipRow>
          {OPENING_STYLES[opening.type].map((style) => (
            <Chip
              key={style}
              label={OPENING_STYLE_LABELS[style]}
              isSelected={style === opening.style}
              onPress={() => applyEdit(setOpeningStyle(plan, { openingId, style, units }))}
            />
          ))}
        </ChipRow>
      )}
      <TileRow>
        {getOpeningDimensions(opening).map((dimension) => (
          <ValueTile
            key={dimension}
            label={OPENING_DIMENSION_LABELS[dimension]}
            value={formatSize(opening[dimension], units)}
            onPress={isReadOnly ? undefined : () => pushSheet({ type: 'openingSize', openingId, dimension })}
          />
        ))}
      </TileRow>
      {distances && (
        <TileRow>
          {getEndsOnScreen(plan.walls[opening.wallId]).map(({ end, edge }) => (
            <ValueTile
              key={end}
              label={`From ${edge} corner`}
              value={formatSize(distances[end].distanceCm, units)}
              onPress={isReadOnly ? undefined : () => pushSheet({ type: 'openingDistance', openingId, end })}
            />
          ))}
        </TileRow>
      )}
      {!isReadOnly && (
        <ActionRow>
          {hasLeaf && opening.style !== 'double' && (
            <SheetAction
              label={opening.style === 'sliding' ? 'Flip slide' : 'Flip hinge'}
              icon="swap-vertical"
              onPress={() => applyEdit(flipOpeningHinge(plan, { openingId }))}
            />
          )}
          {hasLeaf && (
            <SheetAction
              label={opening.style === 'sliding' ? 'Flip side' : 'Flip swing'}
              icon="swap-horizontal"
              onPress={() => applyEdit(flipOpeningSwing(plan, { openingId }))}
            />
          )}
          <SheetAction label="Duplicate" icon="copy-outline" onPress={duplicateAndSelect} />
          <SheetAction
            label="Delete"
            icon="trash-outline"
            isDestructive
            onPress={() => applyEdit(deleteOpening(plan, { openingId }))}
          />
        </ActionRow>
      )}
    </>
  );
}
