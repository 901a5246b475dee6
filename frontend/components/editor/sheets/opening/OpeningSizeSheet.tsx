import type { ReactElement } from 'react';

import {
  getOpeningSizeOptions,
  OPENING_DIMENSION_LABELS,
  OPENING_TYPE_LABELS,
  type SheetOfType,
} from '@/domain/editor';
import { updateOpening } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';

export function OpeningSizeSheet({
  sheet: { openingId, dimension },
}: {
  sheet: SheetOfType<'openingSize'>;
}): ReactElement {
  const { plan, units, tryEdit } = useEditor();
  const opening = plan.openings[openingId];
  const dimensionName = OPENING_DIMENSION_LABELS[dimension].toLowerCase();
  return (
    <KeypadForm
      label={`${OPENING_TYPE_LABELS[opening.type]} ${dimensionName}${dimension === 'sillCm' ? ', above the floor' : ''}`}
      kind="size"
      storedValue={opening[dimension]}
      {...getOpeningSizeOptions(plan, opening, dimension, units)}
      submitLabel={`Set ${dimensionName}`}
      onSubmit={(sizeCm) => tryEdit(updateOpening(plan, { openingId, [dimension]: sizeCm }))}
    />
  );
}
