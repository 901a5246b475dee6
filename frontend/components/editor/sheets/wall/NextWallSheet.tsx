import { useState, type ReactElement } from 'react';

import {
  getDefaultTurnDeg,
  getNearestWallEnd,
  getTurns,
  WALL_LENGTH_RANGE,
  type SheetOfType,
} from '@/domain/editor';
import { canCloseOutline, closeOutline, continueWall, type ContinueWallResult } from '@/domain/edits';
import { getWallEndpoint } from '@/domain/plan';
import { useEditor, useKeypadField } from '@/hooks/editor';

import { DirectionPicker } from '../../keypad/DirectionPicker';
import { Keypad } from '../../keypad/Keypad';
import { KeypadReadout } from '../../keypad/KeypadReadout';

/** Adds wall after wall by direction and length. With nothing typed, the submit key closes the room. */
export function NextWallSheet({ sheet }: { sheet: SheetOfType<'nextWall'> }): ReactElement {
  const { plan, units, tryEdit, pushSheet, popSheet, fitPlanAfterSheets } = useEditor();
  const field = useKeypadField({ kind: 'wallLength', units });
  const [turnDeg, setTurnDeg] = useState(() => getDefaultTurnDeg(plan, sheet));
  const wall = plan.walls[sheet.wallId];
  const { kind } = wall;
  const from = getWallEndpoint(wall, sheet.end);
  const turns = getTurns(wall, sheet.end);
  const turn = turns.find((option) => option.turnDeg === turnDeg) ?? turns[0];
  const lengthCm = field.typedValue;
  const closesRoom = lengthCm === null && canCloseOutline(plan, from);

  function saveWall(result: ContinueWallResult): void {
    const refusalText = tryEdit(result);
    if (refusalText) return field.showError(refusalText);
    fitPlanAfterSheets();
    if (result.status === 'refused' || result.isClosed) popSheet();
    else pushSheet({ type: 'nextWall', ...getNearestWallEnd(result.plan, result.wallId, result.end) });
  }

  function submitWall(): void {
    if (closesRoom) saveWall(closeOutline(plan, { from, kind }));
    else if (lengthCm === null) field.showError('Type the length of the next wall.');
    else if (field.validateValue(lengthCm, WALL_LENGTH_RANGE)) {
      saveWall(continueWall(plan, { from, angleDeg: turn.angleDeg, lengthCm, kind }));
    }
  }

  return (
    <>
      <KeypadReadout
        label={`Next ${kind}, going ${turn.label.toLowerCase()}`}
        field={field}
        storedValue={null}
        placeholder="Type its length"
        onClose={popSheet}
      />
      <DirectionPicker turns={turns} selectedTurnDeg={turn.turnDeg} onChange={setTurnDeg} />
      <Keypad field={field} submitLabel={closesRoom ? 'Close room' : `Add ${kind}`} onSubmit={submitWall} />
    </>
  );
}
