import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CreditHistory } from '@/components/billing/CreditHistory';
import { Screen, ScreenHeader } from '@/components/ui';

export function CreditHistoryScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Credit history" onBack={navigation.goBack} />}>
      <CreditHistory />
    </Screen>
  );
}
