import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlanImportList } from '@/components/photo/plan/PlanImportList';
import { AppText, GRID_GAP, Icon, IconTile, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { usePlanImportGuard } from '@/hooks/photo/usePlanImportGuard';

const ICON_SIZE = 44;
const COMPACT_ICON_SIZE = 36;
/** In a shorter window, tall tiles would push the plans out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface TileProps {
  label: string;
  icon: ReactNode;
  isPrimary?: boolean;
  isCompact: boolean;
  onPress: () => void;
}

function Tile({ label, icon, isPrimary = false, isCompact, onPress }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      pressedScale={0.98}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { backgroundColor: isPrimary ? colors.accent : colors.card },
      ]}
    >
      {icon}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={isPrimary ? 'onAccent' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The two ways to start a plan, and below them the photos that are becoming plans. */
export function PlanStartTiles({ onNewPlan }: { onNewPlan: () => void }): ReactElement {
  const navigation = useNavigation();
  const runImport = usePlanImportGuard();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const iconSize = isCompact ? COMPACT_ICON_SIZE : ICON_SIZE;
  const addIcon = (
    <View style={[styles.icon, { width: iconSize, height: iconSize }]}>
      <Icon name="add" size={26} color="onAccent" />
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <Tile label="New plan" icon={addIcon} isPrimary isCompact={isCompact} onPress={onNewPlan} />
        <Tile
          label="Photo to plan"
          icon={<IconTile icon="camera-outline" tone="ai" size={iconSize} />}
          isCompact={isCompact}
          onPress={() => runImport(() => navigation.navigate('PhotoToPlan'))}
        />
      </View>
      <PlanImportList />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP },
  tile: { flex: 1, gap: spacing.md, padding: spacing.lg, borderRadius: radii.lg },
  compactTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md - 2,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
});
