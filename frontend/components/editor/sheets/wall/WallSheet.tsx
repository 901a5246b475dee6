import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';
import { describeWallSide, WALL_KIND_LABELS, type SheetOfType } from '@/domain/editor';
import {
  canUnsplitWall,
  deleteWall,
  getLabeledFace,
  getSideColor,
  paintWallSide,
  unsplitWall,
} from '@/domain/edits';
import { getOppositeSide } from '@/domain/plan';
import { formatLength, formatSize } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { QuickColors } from '../../colors/QuickColors';
import { SwatchRow } from '../../colors/Swatch';
import { EditorSheetHeader } from '../EditorSheetHeader';
import { ActionRow, SheetAction } from '../SheetAction';
import { TileRow, ValueTile } from '../ValueTile';
import { RescaleButton } from './WallRescaleSheet';

export function WallSheet({ sheet }: { sheet: SheetOfType<'wall'> }): ReactElement {
  const { plan, units, isReadOnly, applyEdit, pushSheet, replaceSheet } = useEditor();
  const { wallId, side } = sheet;
  const wall = plan.walls[wallId];
  const face = getLabeledFace(plan, sheet);
  const hasBody = wall.kind !== 'divider';
  const createKeypadOpener = (
    type: 'wallLength' | 'wallThickness' | 'wallHeight',
  ): (() => void) | undefined =>
    isReadOnly
      ? undefined
      : () => pushSheet({ type, wallId, side: type === 'wallLength' ? face.side : side });

  return (
    <>
      <EditorSheetHeader
        title={WALL_KIND_LABELS[wall.kind]}
        subtitle={describeWallSide(plan, sheet)}
        accessory={
          <Chip
            label="Other side"
            icon="swap-horizontal"
            onPress={() => replaceSheet({ type: 'wall', wallId, side: getOppositeSide(side) })}
          />
        }
      />
      {wall.kind === 'wall' && !isReadOnly && (
        <SwatchRow>
          <QuickColors
            surface="wall"
            color={getSideColor(wall, side)}
            onChange={(color) => applyEdit(paintWallSide(plan, { wallId, side, color }))}
            onShowMore={() => pushSheet({ type: 'wallColor', wallId, side, scope: 'side' })}
          />
        </SwatchRow>
      )}
      <TileRow>
        <ValueTile
          label="Length"
          value={formatLength(face.clearLengthCm, units)}
          onPress={createKeypadOpener('wallLength')}
        />
        {hasBody && (
          <ValueTile
            label="Thickness"
            value={formatSize(wall.thicknessCm, units)}
            onPress={createKeypadOpener('wallThickness')}
          />
        )}
        {hasBody && (
          <ValueTile
            label="Height"
            value={formatSize(wall.heightCm, units)}
            onPress={createKeypadOpener('wallHeight')}
          />
        )}
      </TileRow>
      <RescaleButton onPress={() => pushSheet({ type: 'wallRescale', wallId, side: face.side })} />
      {!isReadOnly && (
        <ActionRow>
          <SheetAction
            label="Split"
            icon="cut-outline"
            onPress={() => pushSheet({ type: 'wallSplit', wallId, side: face.side })}
          />
          {canUnsplitWall(plan, wallId) && (
            <SheetAction
              label="Unsplit"
              icon="link-outline"
              onPress={() => applyEdit(unsplitWall(plan, { wallId }))}
            />
          )}
          <SheetAction
            label="Type"
            icon="glyph-railing"
            onPress={() => pushSheet({ type: 'wallKind', wallId, side })}
          />
          {wall.kind === 'wall' && (
            <SheetAction
              label="Add"
              icon="add"
              onPress={() => pushSheet({ type: 'wallAddition', wallId, side })}
            />
          )}
          <SheetAction
            label="Delete"
            icon="trash-outline"
            isDestructive
            onPress={() => applyEdit(deleteWall(plan, { wallId }))}
          />
        </ActionRow>
      )}
    </>
  );
}
