import type { ReactElement } from 'react';

import {
  getCommonHeightsCm,
  getCommonThicknessesCm,
  getMostCommonWallSize,
  WALL_HEIGHT_RANGE,
  WALL_THICKNESS_RANGE,
} from '@/domain/editor';
import { setAllWallsHeight, setAllWallsThickness } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';

export function AllWallsThicknessSheet(): ReactElement {
  const { plan, units, tryEdit } = useEditor();
  return (
    <KeypadForm
      label="Thickness of all walls"
      kind="size"
      storedValue={getMostCommonWallSize(plan, 'thicknessCm')}
      range={WALL_THICKNESS_RANGE}
      commonValues={getCommonThicknessesCm(units)}
      submitLabel="Set thickness"
      onSubmit={(thicknessCm) => tryEdit(setAllWallsThickness(plan, { thicknessCm }))}
    />
  );
}

export function AllWallsHeightSheet(): ReactElement {
  const { plan, units, tryEdit } = useEditor();
  return (
    <KeypadForm
      label="Height of all walls"
      kind="wallLength"
      storedValue={getMostCommonWallSize(plan, 'heightCm')}
      range={WALL_HEIGHT_RANGE}
      commonValues={getCommonHeightsCm('wall', units)}
      submitLabel="Set height"
      onSubmit={(heightCm) => tryEdit(setAllWallsHeight(plan, { heightCm }))}
    />
  );
}
