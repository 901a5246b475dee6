import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SharedPlan } from '@/components/sharing/SharedPlan';
import type { RootStackParamList } from '@/types/navigation';

export function SharedPlanScreen(): ReactElement {
  const { token } = useRoute<RouteProp<RootStackParamList, 'SharedPlan'>>().params;
  return <SharedPlan key={token} token={token} />;
}
