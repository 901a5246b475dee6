import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarItem, contentColumn, spacing, useTheme } from '@/components/ui';

interface PlanToolbarProps {
  planId: string;
  isReadOnly: boolean;
}

/** The bar at the bottom of a plan's screens. Its screen must call `usePickedProduct`. */
export function PlanToolbar({ planId, isReadOnly }: PlanToolbarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.separator, paddingBottom: insets.bottom },
      ]}
    >
      <View role="toolbar" aria-label="Plan" style={styles.items}>
        <BarItem
          label="Catalogue"
          icon="bed-outline"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('ProductPicker', { planId, originRouteName: route.name })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  items: { ...contentColumn, flexDirection: 'row', paddingVertical: spacing.xs },
});
