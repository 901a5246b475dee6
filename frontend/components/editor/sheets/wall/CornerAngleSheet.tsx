import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import {
  COMMON_ANGLES_DEG,
  CORNER_ANGLE_RANGE,
  getDirectionFromCorner,
  type SheetOfType,
} from '@/domain/editor';
import { getCornerAngles, setCornerAngle } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';

export function CornerAngleSheet({
  sheet: { point, angleIndex },
}: {
  sheet: SheetOfType<'cornerAngle'>;
}): ReactElement {
  const { plan, tryEdit } = useEditor();
  const angle = getCornerAngles(plan, point)[angleIndex];
  const [movingWallId, setMovingWallId] = useState(angle.movingWallId);
  const fixedWallId = movingWallId === angle.movingWallId ? angle.fixedWallId : angle.movingWallId;

  return (
    <KeypadForm
      label="Corner angle"
      kind="angle"
      storedValue={angle.angleDeg}
      range={CORNER_ANGLE_RANGE}
      commonValues={COMMON_ANGLES_DEG}
      submitLabel="Set angle"
      onSubmit={(angleDeg) => tryEdit(setCornerAngle(plan, { point, fixedWallId, movingWallId, angleDeg }))}
    >
      <SegmentedControl
        label="Which wall turns"
        options={[angle.movingWallId, angle.fixedWallId].map((wallId) => ({
          value: wallId,
          label: `Turn wall going ${getDirectionFromCorner(plan, wallId, point)}`,
        }))}
        value={movingWallId}
        onChange={setMovingWallId}
      />
    </KeypadForm>
  );
}
