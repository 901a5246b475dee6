import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { NewPlanChoices } from '@/components/plans/NewPlanChoices';
import { Screen, ScreenHeader } from '@/components/ui';
import type { RootStackParamList } from '@/types/navigation';

export function NewPlanScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'NewPlan'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="New plan" onBack={navigation.goBack} />}>
      <NewPlanChoices onCreated={(planId) => navigation.replace('Editor', { planId })} />
    </Screen>
  );
}
