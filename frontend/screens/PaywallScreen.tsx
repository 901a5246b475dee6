import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Paywall } from '@/components/billing/Paywall';
import type { RootStackParamList } from '@/types/navigation';

export function PaywallScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactElement {
  return <Paywall reason={route.params.reason} />;
}
