import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/app/TabBar';
import { AccountScreen } from '@/screens/AccountScreen';
import { ArScreen } from '@/screens/ArScreen';
import { CatalogScreen } from '@/screens/CatalogScreen';
import { GalleryScreen } from '@/screens/GalleryScreen';
import { PlansScreen } from '@/screens/PlansScreen';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Ar" component={ArScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
