import type { ReactElement } from 'react';

import { getEndDirection, getScreenEdge, type SheetOfType } from '@/domain/editor';
import { getOpeningDistances, setOpeningDistance } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';

export function OpeningDistanceSheet({
  sheet: { openingId, end },
}: {
  sheet: SheetOfType<'openingDistance'>;
}): ReactElement | null {
  const { plan, tryEdit } = useEditor();
  const distances = getOpeningDistances(plan, openingId);
  if (!distances) return null;
  const wall = plan.walls[plan.openings[openingId].wallId];
  return (
    <KeypadForm
      label={`Distance from the ${getScreenEdge(getEndDirection(wall, end))} corner`}
      kind="size"
      storedValue={distances[end].distanceCm}
      range={{ min: 0, max: distances.start.distanceCm + distances.end.distanceCm }}
      submitLabel="Set distance"
      onSubmit={(distanceCm) => tryEdit(setOpeningDistance(plan, { openingId, end, distanceCm }))}
    />
  );
}
