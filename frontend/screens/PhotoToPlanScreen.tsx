import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PhotoToPlan } from '@/components/photo/plan/PhotoToPlan';
import type { RootStackParamList } from '@/types/navigation';

export function PhotoToPlanScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { params } = useRoute<RouteProp<RootStackParamList, 'PhotoToPlan'>>();
  return (
    <PhotoToPlan
      initialJobId={params?.jobId ?? null}
      onOpenPlan={(planId) => navigation.replace('Editor', { planId })}
      onClose={() => navigation.popTo('Tabs')}
    />
  );
}
