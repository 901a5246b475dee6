import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, spacing } from '@/components/ui';
import {
  completeRoomShapeSizes,
  createRoomShape,
  getRoomShapeFields,
  ROOM_SHAPE_LABELS,
  ROOM_SHAPE_TYPES,
  WALL_LENGTH_RANGE,
  type RoomShapeField,
} from '@/domain/editor';
import { getRoomShapeOutline, type RoomShape } from '@/domain/edits';
import { formatLength } from '@/domain/units';
import { useSizeFields } from '@/hooks/editor';
import type { Units } from '@/types/plan';

import { Keypad } from '../keypad/Keypad';
import { KeypadReadout } from '../keypad/KeypadReadout';
import { RoomShapeDiagram } from './room/RoomShapeDiagram';
import { TileRow, ValueTile } from './ValueTile';

const DIAGRAM_SIZE = 96;
const SHAPE_OPTIONS = ROOM_SHAPE_TYPES.map((value) => ({ value, label: ROOM_SHAPE_LABELS[value] }));

const FIELD_LABELS: Record<RoomShapeField, { tile: string; readout: string }> = {
  widthCm: { tile: 'Width', readout: 'Room width, inside' },
  depthCm: { tile: 'Depth', readout: 'Room depth, inside' },
  notchWidthCm: { tile: 'Cut width', readout: 'Width of the cut-out' },
  notchDepthCm: { tile: 'Cut depth', readout: 'Depth of the cut-out' },
};

interface RoomShapeFormProps {
  units: Units;
  submitLabel: string;
  onSubmit: (shape: RoomShape) => void;
  /** Adds a close button. */
  onClose?: () => void;
}

/** A room by its shape and inside sizes. The submit key steps through the sizes, then submits. */
export function RoomShapeForm({
  units,
  submitLabel,

  onSubmit,
  onClose,
}: RoomShapeFormProps): ReactElement {
  const [shapeType, setShapeType] = useState<RoomShape['type']>('rectangle');
  const names = getRoomShapeFields(shapeType);
  const { field, activeName, nextName, typedSizes, activateField } = useSizeFields(
    names,
    { kind: 'wallLength', units },
    WALL_LENGTH_RANGE,
  );
  const sizes = completeRoomShapeSizes(typedSizes, units);
  const shape = createRoomShape(shapeType, sizes);
  const tileRows = names.length === 2 ? names.map((name) => [name]) : [names.slice(0, 2), names.slice(2)];

  function submitField(): void {
    if (!activateField(nextName ?? activeName) || nextName) return;
    if (getRoomShapeOutline(shape)) onSubmit(shape);
    else field.showError('The cut-out must be smaller than the room.');
  }

  return (
    <View style={styles.form}>
      <KeypadReadout
        label={FIELD_LABELS[activeName].readout}
        field={field}
        storedValue={sizes[activeName]}
        onClose={onClose}
      />
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={shapeType}
        onChange={(newType) => {
          if (activateField(names[0])) setShapeType(newType);
        }}
      />
      <View style={styles.sizes}>
        <RoomShapeDiagram shape={shape} activeField={activeName} size={DIAGRAM_SIZE} />
        <View style={styles.tiles}>
          {tileRows.map((rowNames) => (
            <TileRow key={rowNames[0]}>
              {rowNames.map((name) => (
                <ValueTile
                  key={name}
                  label={FIELD_LABELS[name].tile}
                  value={formatLength(sizes[name], units)}
                  isActive={name === activeName}
                  onPress={() => activateField(name)}
                />
              ))}
            </TileRow>
          ))}
        </View>
      </View>
      <Keypad field={field} submitLabel={nextName ? 'Next' : submitLabel} onSubmit={submitField} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md - 2 },
  sizes: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tiles: { flex: 1, gap: 6 },
});
