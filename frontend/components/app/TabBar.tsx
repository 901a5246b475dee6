import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarItem, contentColumn, spacing, useTheme, type IconName } from '@/components/ui';
import type { TabParamList } from '@/types/navigation';

import { OfflineBanner } from './OfflineBanner';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Plans: { label: 'Plans', icon: 'grid-outline', selectedIcon: 'grid' },
  Catalog: { label: 'Catalogue', icon: 'search-outline', selectedIcon: 'search' },
  Ar: { label: 'AR', icon: 'cube-outline', selectedIcon: 'cube' },
  Gallery: { label: 'Gallery', icon: 'images-outline', selectedIcon: 'images' },
  Account: { label: 'Account', icon: 'person-outline', selectedIcon: 'person' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.separator, paddingBottom: insets.bottom },
      ]}
    >
      <OfflineBanner />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          return (
            <BarItem
              key={route.key}
              role="tab"
              label={label}
              icon={isSelected ? selectedIcon : icon}
              isSelected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...contentColumn, flexDirection: 'row', paddingVertical: spacing.xs + 2 },
});
