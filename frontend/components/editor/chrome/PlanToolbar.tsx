import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarItem, contentColumn, spacing, useTheme } from '@/components/ui';
import { useOpenAr } from '@/hooks/ar';
import { useEditor } from '@/hooks/editor';
import { useOpenScene } from '@/hooks/scene';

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
  const { viewType } = useEditor();
  const openScene = useOpenScene(planId);
  const openAr = useOpenAr();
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
        {viewType === '2d' ? (
          <BarItem label="3D" icon="cube-outline" onPress={openScene} />
        ) : (
          <BarItem
            label="2D"
            icon="map-outline"
            onPress={() => navigation.dispatch(StackActions.popTo('Editor', { planId }))}
          />
        )}
        <BarItem label="AR" icon="scan-outline" onPress={() => openAr({ planId })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  items: { ...contentColumn, flexDirection: 'row', paddingVertical: spacing.xs },
});
