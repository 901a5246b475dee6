import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { radii, shadows, useTheme } from '@/components/ui';
import { drawThumbnail } from '@/domain/drawing';
import type { Walker } from '@/domain/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { WalkerMap } from './WalkerMap';

const MAP_SIZE = { width: 112, height: 112 };

interface MiniMapProps {
  plan: Plan;
  products: ProductIndex;
  walker: SharedValue<Walker | null>;
}

export function MiniMap({ plan, products, walker }: MiniMapProps): ReactElement {
  const { colors } = useTheme();
  const thumbnail = useMemo(() => drawThumbnail(plan, MAP_SIZE, products), [plan, products]);
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the plan, showing where you stand"
      pointerEvents="none"
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <WalkerMap thumbnail={thumbnail} {...MAP_SIZE} walker={walker} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { ...shadows.floating, borderRadius: radii.md } });
