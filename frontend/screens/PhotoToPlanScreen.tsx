import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PhotoToPlan } from '@/components/photo/plan/PhotoToPlan';
import { useToast } from '@/components/ui';
import type { RootStackParamList } from '@/types/navigation';

const HINT_DURATION_MS = 6000;

export function PhotoToPlanScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { params } = useRoute<RouteProp<RootStackParamList, 'PhotoToPlan'>>();
  const showToast = useToast();

  function openPlan(planId: string): void {
    navigation.replace('Editor', { planId });
    showToast({
      message: 'Check the walls against your photo. Wrong size? Tap a wall to rescale.',
      durationMs: HINT_DURATION_MS,
    });
  }

  return (
    <PhotoToPlan
      initialJobId={params?.jobId ?? null}
      onOpenPlan={openPlan}
      onClose={() => navigation.popTo('Tabs')}
    />
  );
}
