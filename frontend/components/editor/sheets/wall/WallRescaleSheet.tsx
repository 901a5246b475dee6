import type { ReactElement } from 'react';

import { AppText, Button } from '@/components/ui';
import { WALL_LENGTH_RANGE, type SheetOfType } from '@/domain/editor';
import { getWholeFace, rescalePlan } from '@/domain/edits';
import { useEditor, useKeypadField } from '@/hooks/editor';
import { useTracingControls } from '@/hooks/photo/useTracing';

import { Keypad } from '../../keypad/Keypad';
import { KeypadReadout } from '../../keypad/KeypadReadout';

/** Renders only for an editable plan that came from a photo, since only its scale can be wrong as a whole. */
export function RescaleButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { planId, plan, isReadOnly } = useEditor();
  const { isTraced } = useTracingControls(planId, plan);
  if (!isTraced || isReadOnly) return null;
  return (
    <Button
      label="Rescale the plan from this wall"
      icon="resize-outline"
      variant="tinted"
      size="compact"
      onPress={onPress}
    />
  );
}

export function WallRescaleSheet({ sheet }: { sheet: SheetOfType<'wallRescale'> }): ReactElement {
  const { planId, plan, units, tryEdit, popSheet, closeSheets, fitPlanAfterSheets } = useEditor();
  const { recordRescale } = useTracingControls(planId, plan);
  const field = useKeypadField({ kind: 'wallLength', units });

  function submitLength(): void {
    const lengthCm = field.typedValue;
    if (lengthCm === null) return popSheet();
    if (!field.validateValue(lengthCm, WALL_LENGTH_RANGE)) return;
    const result = rescalePlan(plan, { wallId: sheet.wallId, side: sheet.side, lengthCm });
    const refusalText = tryEdit(result);
    if (refusalText) return field.showError(refusalText);
    if (result.status === 'applied') recordRescale(result.factor);
    fitPlanAfterSheets();
    closeSheets();
  }

  return (
    <>
      <KeypadReadout
        label="True length of this wall, inside"
        field={field}
        storedValue={getWholeFace(plan, sheet).clearLengthCm}
        onClose={popSheet}
      />
      <AppText variant="caption" color="secondaryText">
        Every wall, door and window grows or shrinks with it. It uses no credit.
      </AppText>
      <Keypad field={field} submitLabel="Rescale" onSubmit={submitLength} />
    </>
  );
}
