import { useState, type ReactElement } from 'react';

import { Button, SegmentedControl } from '@/components/ui';
import {
  getEndsOnScreen,
  isFreeEnd,
  WALL_KIND_LABELS,
  WALL_LENGTH_RANGE,
  type SheetOfType,
} from '@/domain/editor';
import {
  getDefaultMovingEnd,
  getWholeFace,
  setWallLength,
  type ConflictResolution,
  type MovingEnd,
} from '@/domain/edits';
import { useEditor, useKeypadField } from '@/hooks/editor';

import { Keypad } from '../../keypad/Keypad';
import { KeypadReadout } from '../../keypad/KeypadReadout';
import { LengthConflictQuestion } from './LengthConflictQuestion';
import { RescaleButton } from './WallRescaleSheet';

export function WallLengthSheet({ sheet }: { sheet: SheetOfType<'wallLength'> }): ReactElement {
  const { plan, units, tryEdit, popSheet, replaceSheet } = useEditor();
  const { wallId, side, drawnEnd } = sheet;
  const wall = plan.walls[wallId];
  const face = getWholeFace(plan, sheet);
  const openEnd = drawnEnd && isFreeEnd(plan, { wallId, end: drawnEnd }) ? drawnEnd : null;
  const field = useKeypadField({ kind: 'wallLength', units });
  const [movingEnd, setMovingEnd] = useState<MovingEnd>(() => openEnd ?? getDefaultMovingEnd(plan, sheet));
  const [hasConflict, setHasConflict] = useState(false);
  const lengthCm = field.typedValue;

  /** Returns `true` if nothing is left to save. An unedited field saves nothing. */
  function saveLength(conflictResolution?: ConflictResolution): boolean {
    if (lengthCm === null) return true;
    if (!field.validateValue(lengthCm, WALL_LENGTH_RANGE)) return false;
    const result = setWallLength(plan, { wallId, side, lengthCm, movingEnd, conflictResolution });
    const needsAnswer =
      result.status === 'refused' && result.reason === 'locked_length_conflict' && !conflictResolution;
    setHasConflict(needsAnswer);
    if (needsAnswer) return false;
    const refusalText = tryEdit(result);
    if (refusalText) field.showError(refusalText);
    return refusalText === null;
  }

  function saveAndClose(conflictResolution?: ConflictResolution): void {
    if (saveLength(conflictResolution)) popSheet();
  }

  if (hasConflict && lengthCm !== null) {
    return (
      <LengthConflictQuestion
        lengthCm={lengthCm}
        onAnswer={saveAndClose}
        onCancel={() => setHasConflict(false)}
      />
    );
  }

  const [firstEnd, secondEnd] = getEndsOnScreen(wall).map(({ end, edge }) => ({
    value: end,
    label: `Move ${edge} end`,
  }));
  return (
    <>
      <KeypadReadout
        label={`${WALL_KIND_LABELS[wall.kind]} length${face.roomId ? ', inside' : ''}`}
        field={field}
        storedValue={face.clearLengthCm}
        onClose={popSheet}
      />
      {openEnd ? (
        <Button
          label="Set and add the next wall"
          icon="return-down-forward"
          variant="tinted"
          size="compact"
          onPress={() => {
            if (saveLength()) replaceSheet({ type: 'nextWall', wallId, end: openEnd });
          }}
        />
      ) : (
        <SegmentedControl<MovingEnd>
          label="Which end moves"
          options={[firstEnd, { value: 'both', label: 'Both' }, secondEnd]}
          value={movingEnd}
          onChange={setMovingEnd}
        />
      )}
      {!drawnEnd && <RescaleButton onPress={() => replaceSheet({ type: 'wallRescale', wallId, side })} />}
      <Keypad field={field} submitLabel="Set length" onSubmit={() => saveAndClose()} />
    </>
  );
}
