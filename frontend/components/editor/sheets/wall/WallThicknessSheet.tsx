import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import {
  getCommonThicknessesCm,
  getSidesOnScreen,
  WALL_THICKNESS_RANGE,
  type SheetOfType,
} from '@/domain/editor';
import { isPartition, setAllWallsThickness, setWallThickness } from '@/domain/edits';
import { getOppositeSide } from '@/domain/plan';
import { useEditor } from '@/hooks/editor';
import type { WallSide } from '@/types/plan';

import { KeypadForm } from '../../keypad/KeypadForm';
import { WallScopeControl, type WallScope } from './WallScopeControl';

export function WallThicknessSheet({ sheet }: { sheet: SheetOfType<'wallThickness'> }): ReactElement {
  const { plan, units, tryEdit } = useEditor();
  const { wallId } = sheet;
  const wall = plan.walls[wallId];
  const [scope, setScope] = useState<WallScope>('one');
  // The tapped face is the one that was measured, so by default the other one moves.
  const [movingSide, setMovingSide] = useState<WallSide | 'both'>(getOppositeSide(sheet.side));
  const asksForSide = scope === 'one' && isPartition(plan, wallId);
  const fixedSide = asksForSide && movingSide !== 'both' ? getOppositeSide(movingSide) : undefined;
  const [firstSide, secondSide] = getSidesOnScreen(wall).map(({ side, direction }) => ({
    value: side,
    label: `Grow ${direction}`,
  }));

  return (
    <KeypadForm
      label="Thickness"
      kind="size"
      storedValue={wall.thicknessCm}
      range={WALL_THICKNESS_RANGE}
      commonValues={getCommonThicknessesCm(units)}
      submitLabel="Set thickness"
      submitsStoredValue={scope === 'all'}
      onSubmit={(thicknessCm) =>
        tryEdit(
          scope === 'all'
            ? setAllWallsThickness(plan, { thicknessCm })
            : setWallThickness(plan, { wallId, thicknessCm, fixedSide }),
        )
      }
    >
      {wall.kind === 'wall' && <WallScopeControl scope={scope} onChange={setScope} />}
      {asksForSide && (
        <SegmentedControl<WallSide | 'both'>
          label="Which side grows"
          options={[firstSide, { value: 'both', label: 'Both' }, secondSide]}
          value={movingSide}
          onChange={setMovingSide}
        />
      )}
    </KeypadForm>
  );
}
