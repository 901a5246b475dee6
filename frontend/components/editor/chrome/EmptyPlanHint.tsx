import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText, spacing, useTheme } from '@/components/ui';
import type { ViewInsets } from '@/domain/drawing';
import type { Tool } from '@/domain/tools/types';

const INSTRUCTIONS: Partial<Record<Tool['name'], string>> = {
  wall: 'Drag anywhere to draw a wall, then type what your tape says.',
  room: 'Drag from one corner of the room to the opposite one.',
};

interface EmptyPlanHintProps {
  toolName: Tool['name'];
  insets: ViewInsets;
}

/** Centred on a plan with no walls. Touches pass through it, so drawing can start anywhere. */
export function EmptyPlanHint({ toolName, insets }: EmptyPlanHintProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.hint, insets]}>
      <Svg width={156} height={104} viewBox="0 0 156 104" aria-hidden>
        <Path
          d="M130 24V98H22V24"
          fill="none"
          stroke={colors.outline}
          strokeWidth={3}
          strokeDasharray="7 7"
        />
        <Circle cx={130} cy={24} r={22} fill={colors.accent} opacity={0.16} />
        <Path d="M18.5 24H130" stroke={colors.accent} strokeWidth={7} />
        <Circle cx={130} cy={24} r={8} fill={colors.card} stroke={colors.accent} strokeWidth={3} />
      </Svg>
      <AppText variant="title" align="center" style={styles.title}>
        Draw your first room
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {INSTRUCTIONS[toolName] ?? 'Choose the Wall or Room tool below, then drag.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 280 },
});
