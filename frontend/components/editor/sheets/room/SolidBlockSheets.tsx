import type { ReactElement } from 'react';

import { getDefaultBlockSize, SOLID_BLOCK_RANGE, type BlockSize, type SheetOfType } from '@/domain/editor';
import { addSolidBlock, getFace, getSolidBlockSize, resizeSolidBlock } from '@/domain/edits';
import { getMidpoint } from '@/domain/geometry';
import { formatSize } from '@/domain/units';
import { useEditor, useSizeFields } from '@/hooks/editor';

import { Keypad } from '../../keypad/Keypad';
import { KeypadReadout } from '../../keypad/KeypadReadout';
import { TileRow, ValueTile } from '../ValueTile';

const FIELD_NAMES = ['widthCm', 'depthCm'] as const;
const FIELD_LABELS = { widthCm: 'Width', depthCm: 'Depth' };

interface BlockSizeFormProps {
  initialSize: BlockSize;
  submitLabel: string;
  /** Returns `null`, or the sentence that says why `size` was refused. */
  onSubmit: (size: BlockSize, isEdited: boolean) => string | null;
}

function BlockSizeForm({ initialSize, submitLabel, onSubmit }: BlockSizeFormProps): ReactElement {
  const { units, popSheet } = useEditor();
  const { field, activeName, nextName, typedSizes, activateField } = useSizeFields(
    FIELD_NAMES,
    { kind: 'size', units },
    SOLID_BLOCK_RANGE,
  );
  const size = { ...initialSize, ...typedSizes };

  function submitField(): void {
    if (!activateField(nextName ?? activeName) || nextName) return;
    const refusalText = onSubmit(size, Object.keys(typedSizes).length > 0);
    if (refusalText) field.showError(refusalText);
  }

  return (
    <>
      <KeypadReadout
        label={`Block ${FIELD_LABELS[activeName].toLowerCase()}, outside`}
        field={field}
        storedValue={size[activeName]}
        onClose={popSheet}
      />
      <TileRow>
        {FIELD_NAMES.map((name) => (
          <ValueTile
            key={name}
            label={FIELD_LABELS[name]}
            value={formatSize(size[name], units)}
            isActive={name === activeName}
            onPress={() => activateField(name)}
          />
        ))}
      </TileRow>
      <Keypad field={field} submitLabel={nextName ? 'Next' : submitLabel} onSubmit={submitField} />
    </>
  );
}

export function NewSolidBlockSheet({
  sheet: { againstWall },
}: {
  sheet: SheetOfType<'solidBlock'>;
}): ReactElement {
  const { plan, units, tryEdit, selectTool, showSheet, getViewCenter } = useEditor();

  function addBlock(size: BlockSize): string | null {
    const face = againstWall && getFace(plan, againstWall);
    const center = face ? getMidpoint(face.start, face.end) : getViewCenter();
    const result = addSolidBlock(plan, { ...size, center, againstWall });
    const refusalText = tryEdit(result);
    if (!refusalText && result.status === 'applied') {
      // The next step is to drag the block into position, which takes the Select tool.
      selectTool('select');
      showSheet({ type: 'room', roomId: result.roomId });
    }
    return refusalText;
  }

  return (
    <BlockSizeForm
      initialSize={getDefaultBlockSize(units, againstWall !== undefined)}
      submitLabel="Add block"
      onSubmit={addBlock}
    />
  );
}

export function SolidBlockSizeSheet({
  sheet: { roomId },
}: {
  sheet: SheetOfType<'solidBlockSize'>;
}): ReactElement | null {
  const { plan, tryEdit, popSheet } = useEditor();
  const storedSize = getSolidBlockSize(plan, roomId);

  function resizeBlock(size: BlockSize, isEdited: boolean): string | null {
    const refusalText = isEdited ? tryEdit(resizeSolidBlock(plan, { roomId, ...size })) : null;
    if (!refusalText) popSheet();
    return refusalText;
  }

  return (
    storedSize && <BlockSizeForm initialSize={storedSize} submitLabel="Set size" onSubmit={resizeBlock} />
  );
}
