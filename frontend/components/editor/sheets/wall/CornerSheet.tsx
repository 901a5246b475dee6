import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { describeSelection, findFreeEndAt, getRoomName, type SheetOfType } from '@/domain/editor';
import { getCornerAngles } from '@/domain/edits';
import { formatAngle } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { TileRow, ValueTile } from '../ValueTile';

export function CornerSheet({ sheet: { point } }: { sheet: SheetOfType<'corner'> }): ReactElement {
  const { plan, units, isReadOnly, pushSheet, showSheet } = useEditor();
  const angles = getCornerAngles(plan, point);
  const freeEnd = findFreeEndAt(plan, point);
  const instruction = freeEnd ? 'Drag it, or carry on from here' : 'Drag it, or tap an angle to type it';

  return (
    <>
      <EditorSheetHeader
        title={describeSelection(plan, { type: 'corner', point }, units).title}
        subtitle={isReadOnly ? undefined : instruction}
      />
      {angles.length > 0 && (
        <TileRow>
          {angles.map(({ angleDeg, roomId }, angleIndex) => (
            <ValueTile
              key={angleIndex}
              label={angles.length > 1 && roomId ? getRoomName(plan.rooms[roomId]) : 'Angle'}
              value={formatAngle(angleDeg)}
              onPress={isReadOnly ? undefined : () => pushSheet({ type: 'cornerAngle', point, angleIndex })}
            />
          ))}
        </TileRow>
      )}
      {freeEnd && !isReadOnly && (
        <Button
          label="Next wall"
          icon="return-down-forward"
          variant="tinted"
          onPress={() => showSheet({ type: 'nextWall', ...freeEnd })}
        />
      )}
    </>
  );
}
