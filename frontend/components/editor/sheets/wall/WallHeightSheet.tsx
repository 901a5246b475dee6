import { useState, type ReactElement } from 'react';

import { getCommonHeightsCm, WALL_HEIGHT_RANGE, type SheetOfType } from '@/domain/editor';
import { setAllWallsHeight, setWallHeight } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';
import { WallScopeControl, type WallScope } from './WallScopeControl';

export function WallHeightSheet({ sheet: { wallId } }: { sheet: SheetOfType<'wallHeight'> }): ReactElement {
  const { plan, units, tryEdit } = useEditor();
  const wall = plan.walls[wallId];
  const [scope, setScope] = useState<WallScope>('one');
  return (
    <KeypadForm
      label="Height"
      kind="wallLength"
      storedValue={wall.heightCm}
      range={WALL_HEIGHT_RANGE}
      commonValues={getCommonHeightsCm(wall.kind, units)}
      submitLabel="Set height"
      submitsStoredValue={scope === 'all'}
      onSubmit={(heightCm) =>
        tryEdit(
          scope === 'all' ? setAllWallsHeight(plan, { heightCm }) : setWallHeight(plan, { wallId, heightCm }),
        )
      }
    >
      {wall.kind === 'wall' && <WallScopeControl scope={scope} onChange={setScope} />}
    </KeypadForm>
  );
}
