import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanImportList } from '@/components/photo/plan/PlanImportList';
import { AppText, GRID_GAP, Icon, IconTile, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { usePlanImportGuard } from '@/hooks/photo/usePlanImportGuard';

const ICON_SIZE = 44;

interface TileProps {
  label: string;
  icon: ReactNode;
  isPrimary?: boolean;
  onPress: () => void;
}

function Tile({ label, icon, isPrimary = false, onPress }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      pressedScale={0.98}
      style={[styles.tile, { backgroundColor: isPrimary ? colors.accent : colors.card }]}
    >
      {icon}
      <AppText variant="heading" color={isPrimary ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The two ways to start a plan, and below them the photos that are becoming plans. */
export function PlanStartTiles({ onNewPlan }: { onNewPlan: () => void }): ReactElement {
  const navigation = useNavigation();
  const runImport = usePlanImportGuard();
  const addIcon = (
    <View style={styles.icon}>
      <Icon name="add" size={26} color="onAccent" />
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <Tile label="New plan" icon={addIcon} isPrimary onPress={onNewPlan} />
        <Tile
          label="Photo to plan"
          icon={<IconTile icon="camera-outline" tone="ai" size={ICON_SIZE} />}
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
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
});
