import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { getEndsOnScreen, type SheetOfType } from '@/domain/editor';
import { getFace, splitWall } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';

export function WallSplitSheet({ sheet }: { sheet: SheetOfType<'wallSplit'> }): ReactElement {
  const { plan, tryEdit } = useEditor();
  const { wallId, side } = sheet;
  const { clearLengthCm } = getFace(plan, sheet);
  const ends = getEndsOnScreen(plan.walls[wallId]);
  const [originEnd, setOriginEnd] = useState(ends[0].end);

  return (
    <KeypadForm
      label="Split the wall at"
      kind="wallLength"
      storedValue={clearLengthCm / 2}
      range={{ min: 0, max: clearLengthCm }}
      submitLabel="Split"
      submitsStoredValue
      onSubmit={(distanceCm) =>
        tryEdit(
          splitWall(plan, {
            wallId,
            side,
            distanceCm: originEnd === 'start' ? distanceCm : clearLengthCm - distanceCm,
          }),
        )
      }
    >
      <SegmentedControl
        label="Measured from"
        options={ends.map(({ end, edge }) => ({ value: end, label: `From the ${edge}` }))}
        value={originEnd}
        onChange={setOriginEnd}
      />
    </KeypadForm>
  );
}
