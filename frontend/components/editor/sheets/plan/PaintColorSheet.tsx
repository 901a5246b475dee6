import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { findPaletteOfColor, getColorName, type Surface } from '@/domain/colors';
import { FLOOR_MATERIAL_LABELS } from '@/domain/editor';
import { useEditor } from '@/hooks/editor';

import { ColorPicker } from '../../colors/ColorPicker';
import { MaterialPicker } from '../../colors/MaterialPicker';
import { EditorSheetHeader } from '../EditorSheetHeader';

const SURFACE_OPTIONS = [
  { value: 'wall', label: 'Wall colours' },
  { value: 'floor', label: 'Floors' },
] as const;

/** Chooses what the Paint tool applies. */
export function PaintColorSheet(): ReactElement {
  const { tools, configureTool } = useEditor();
  const { color, floorMaterial } = tools.paint;
  const [surface, setSurface] = useState<Surface>(
    floorMaterial || findPaletteOfColor('floor', color) ? 'floor' : 'wall',
  );
  const materialSuffix = floorMaterial ? ` · ${FLOOR_MATERIAL_LABELS[floorMaterial]}` : '';

  function changeSurface(newSurface: Surface): void {
    setSurface(newSurface);
    configureTool({ ...tools.paint, floorMaterial: null });
  }

  return (
    <>
      <EditorSheetHeader title="Paint" subtitle={getColorName(color) + materialSuffix} />
      <SegmentedControl label="Palettes" options={SURFACE_OPTIONS} value={surface} onChange={changeSurface} />
      <ColorPicker
        key={surface}
        surface={surface}
        color={color}
        onChange={(newColor) => configureTool({ ...tools.paint, color: newColor })}
      />
      {surface === 'floor' && (
        <MaterialPicker
          color={color}
          material={floorMaterial}
          onChange={(material) =>
            configureTool({ ...tools.paint, floorMaterial: material === floorMaterial ? null : material })
          }
        />
      )}
    </>
  );
}
