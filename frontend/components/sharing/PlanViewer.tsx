import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CanvasMessage } from '@/components/editor/chrome/CanvasMessage';
import { HEADER_HEIGHT, PlanHeader } from '@/components/editor/chrome/PlanHeader';
import { ToolbarFrame, TOOLBAR_HEIGHT } from '@/components/editor/chrome/ToolbarFrame';
import { AppText, BarItem, contentColumn, spacing, useTheme } from '@/components/ui';
import { getIndoorAreaCm2 } from '@/domain/edits';
import { formatArea } from '@/domain/units';
import { useUnits, useUser } from '@/hooks/account';
import { usePlanProducts } from '@/hooks/catalog';
import type { LinkedPlan } from '@/hooks/sharing';

import { PRESENCE_PILL_HEIGHT, PresencePill } from './PresencePill';
import { ViewerCanvas } from './ViewerCanvas';
import { ViewerScene } from './ViewerScene';

interface PlanViewerProps {
  token: string;
  linkedPlan: LinkedPlan;
  /** The server cannot be reached, so later edits are missing. */
  isStale: boolean;
  onClose: () => void;
  /** A card above the toolbar. */
  children: ReactNode;
}

/** A plan that can be looked at and not changed. */
export function PlanViewer({ token, linkedPlan, isStale, onClose, children }: PlanViewerProps): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const {
    summary,
    replica: { plan },
  } = linkedPlan;
  const products = usePlanProducts(plan);
  const ownUnits = useUnits();
  const units = useUser() ? ownUnits : linkedPlan.units;
  const [viewType, setViewType] = useState<'2d' | '3d'>('3d');
  const [bottom, setBottom] = useState(safeArea.bottom + TOOLBAR_HEIGHT);
  const top = safeArea.top + HEADER_HEIGHT + PRESENCE_PILL_HEIGHT;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const areaCm2 = getIndoorAreaCm2(plan);

  return (
    <View testID="plan-viewer" style={[styles.viewer, { backgroundColor: colors.canvas }]}>
      {viewType === '3d' ? (
        <ViewerScene plan={plan} products={products} insets={insets} onShow2d={() => setViewType('2d')} />
      ) : (
        <ViewerCanvas plan={plan} products={products} units={units} insets={insets} />
      )}
      <View style={styles.top}>
        <PlanHeader
          title={summary.name}
          subtitle={
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {areaCm2 > 0 ? `View only · ${formatArea(areaCm2, units)}` : 'View only'}
            </AppText>
          }
          onBack={onClose}
        />
        <View style={styles.notices}>
          <PresencePill presenceKey={token} summary={summary} />
          {isStale && <CanvasMessage text="No connection, so this may be out of date" />}
        </View>
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setBottom(layout.height)}
        style={styles.bottom}
      >
        <View style={styles.card}>{children}</View>
        <ToolbarFrame role="tablist" label="View">
          <BarItem
            role="tab"
            label="3D"
            icon="cube-outline"
            isSelected={viewType === '3d'}
            onPress={() => setViewType('3d')}
          />
          <BarItem
            role="tab"
            label="2D"
            icon="map-outline"
            isSelected={viewType === '2d'}
            onPress={() => setViewType('2d')}
          />
        </ToolbarFrame>
      </View>
    </View>
  );
}

const overlay = { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  top: { ...overlay, top: 0 },
  bottom: { ...overlay, bottom: 0 },
  notices: { gap: spacing.xs, paddingHorizontal: spacing.md, pointerEvents: 'none' },
  card: {
    ...contentColumn,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
