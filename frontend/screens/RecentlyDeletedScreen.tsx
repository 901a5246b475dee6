import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeletedPlans } from '@/components/plans/DeletedPlans';
import { Screen, ScreenHeader } from '@/components/ui';

export function RecentlyDeletedScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Recently deleted" onBack={navigation.goBack} />}
    >
      <DeletedPlans />
    </Screen>
  );
}
