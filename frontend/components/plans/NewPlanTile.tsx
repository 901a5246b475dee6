import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, Touchable, useTheme } from '@/components/ui';

export function NewPlanTile({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="New plan"
      onPress={onPress}
      pressedScale={0.98}
      style={[styles.tile, { backgroundColor: colors.accent }]}
    >
      <View style={styles.icon}>
        <Icon name="add" size={26} color="onAccent" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color="onAccent">
          New plan
        </AppText>
        <AppText variant="caption" color="onAccent">
          Draw it, measure it or use a template
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
  text: { flex: 1 },
});
