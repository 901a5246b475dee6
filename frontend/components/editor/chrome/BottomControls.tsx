import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TracingButton } from '@/components/photo/plan/TracingButton';
import { Button, IconButton, spacing } from '@/components/ui';
import { useOpenPaywall } from '@/hooks/billing';
import { useEditor } from '@/hooks/editor';
import type { ReadOnlyReason } from '@/hooks/sync';

import { ModeCard } from './ModeCard';
import { PlanToolbar } from './PlanToolbar';
import { QuickActions } from './QuickActions';
import { ToolDock } from './ToolDock';

const MAX_WIDTH = 504;

interface BottomControlsProps {
  readOnlyReason: ReadOnlyReason | null;
  onFitToScreen: () => void;
  /** Absent while the 3D inset is open or has nothing to show. */
  onOpenSceneInset?: () => void;
  onHeightChange: (height: number) => void;
}

function ModeControls({ readOnlyReason }: Pick<BottomControlsProps, 'readOnlyReason'>): ReactElement | null {
  const { tool, selectTool } = useEditor();
  const openPaywall = useOpenPaywall();

  if (tool.name === 'measure') {
    return (
      <ModeCard icon="glyph-tape" title="Measuring tape" message="Drag between two points">
        <Button label="Done" size="compact" onPress={() => selectTool('select')} />
      </ModeCard>
    );
  }
  if (readOnlyReason === 'plan_limit') {
    return (
      <ModeCard
        icon="lock-closed"
        tone="warning"
        title="Read-only"
        message="You’re over your tier’s plan limit."
      >
        <Button label="Upgrade" size="compact" onPress={() => openPaywall('read_only_plan')} />
      </ModeCard>
    );
  }
  if (readOnlyReason === 'owner_plan_limit') {
    return (
      <ModeCard
        icon="lock-closed"
        tone="warning"
        title="Read-only"
        message="Its owner is over their tier’s plan limit."
      />
    );
  }
  // The sync notice under the header explains the other read-only reason.
  if (readOnlyReason) return null;
  return (
    <>
      <QuickActions />
      <ToolDock />
    </>
  );
}

/** Everything below the plan while no sheet is open. The reported height leaves out the view buttons. */
export function BottomControls({
  readOnlyReason,
  onFitToScreen,
  onOpenSceneInset,
  onHeightChange,
}: BottomControlsProps): ReactElement {
  const { planId, isReadOnly } = useEditor();
  return (
    <View style={styles.container}>
      <View style={styles.viewButtons}>
        <TracingButton />
        {onOpenSceneInset && (
          <IconButton
            icon="cube-outline"
            label="Show a 3D preview"
            variant="floating"
            onPress={onOpenSceneInset}
          />
        )}
        <IconButton icon="expand-outline" label="Fit to screen" variant="floating" onPress={onFitToScreen} />
      </View>
      <View // A screen under another route can be laid out with no size.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
        style={styles.measured}
      >
        <View style={styles.controls}>
          <ModeControls readOnlyReason={readOnlyReason} />
        </View>
        <PlanToolbar planId={planId} isReadOnly={isReadOnly} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  viewButtons: { flexDirection: 'row', gap: spacing.sm, alignSelf: 'flex-end', marginRight: spacing.md },
  measured: { gap: spacing.sm, pointerEvents: 'box-none' },
  controls: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
