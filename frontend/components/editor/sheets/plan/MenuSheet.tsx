import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RenameDialog } from '@/components/plans/RenameDialog';
import { usePlanCommands } from '@/components/plans/usePlanCommands';
import { Chip, ListRow, SegmentedControl } from '@/components/ui';
import { describeWallSizes, findLongestFace } from '@/domain/editor';
import { useEditor } from '@/hooks/editor';
import { useTracingControls } from '@/hooks/photo/useTracing';
import { useSharedBy } from '@/hooks/sharing';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { TileRow, ValueTile } from '../ValueTile';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metres' },
  { value: 'imperial', label: 'Feet and inches' },
] as const;

export function MenuSheet(): ReactElement {
  const { planId, planName, plan, units, isReadOnly, viewType, setUnits, selectTool, pushSheet } =
    useEditor();
  const { renamePlan } = usePlanCommands();
  const sharedBy = useSharedBy(planId);
  const [isRenaming, setIsRenaming] = useState(false);
  const hasWalls = Object.values(plan.walls).some(({ kind }) => kind === 'wall');
  const { isTraced } = useTracingControls(planId, plan);
  const rescaleFace = isTraced && !isReadOnly ? findLongestFace(plan) : null;

  return (
    <>
      <EditorSheetHeader
        title={planName}
        accessory={!sharedBy && <Chip label="Rename" icon="pencil" onPress={() => setIsRenaming(true)} />}
      />
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
      {hasWalls && !isReadOnly && (
        <TileRow>
          <ValueTile
            label="Wall thickness"
            value={describeWallSizes(plan, 'thicknessCm', units)}
            onPress={() => pushSheet({ type: 'allWallsThickness' })}
          />
          <ValueTile
            label="Wall height"
            value={describeWallSizes(plan, 'heightCm', units)}
            onPress={() => pushSheet({ type: 'allWallsHeight' })}
          />
        </TileRow>
      )}
      <View>
        {rescaleFace && (
          <ListRow
            icon="resize-outline"
            title="Rescale the plan"
            onPress={() => pushSheet({ type: 'wallRescale', ...rescaleFace })}
          />
        )}
        {viewType === '2d' && (
          <ListRow icon="glyph-tape" title="Measuring tape" onPress={() => selectTool('measure')} />
        )}
        <ListRow icon="pie-chart-outline" title="Summary" onPress={() => pushSheet({ type: 'summary' })} />
        <ListRow icon="list-outline" title="Rooms and walls" onPress={() => pushSheet({ type: 'outline' })} />
        {viewType === '2d' && (
          <ListRow
            icon="help-circle-outline"
            title="How to draw"
            onPress={() => pushSheet({ type: 'help' })}
          />
        )}
      </View>
      {isRenaming && (
        <RenameDialog
          subject="plan"
          name={planName}
          onRename={(name) => renamePlan(planId, name)}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
