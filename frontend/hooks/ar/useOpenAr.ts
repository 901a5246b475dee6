import { useNavigation } from '@react-navigation/native';

import { selectCapabilities } from '@/store/billing';
import { useAppSelector } from '@/store/hooks';
import type { RootStackParamList } from '@/types/navigation';

import { useOpenPaywall } from '../billing';

/** Opens the AR view, by way of the Paywall on a tier without AR. */
export function useOpenAr(): (parameters: RootStackParamList['ArView']) => void {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const canUseAr = useAppSelector((state) => selectCapabilities(state)?.canUseAr ?? false);
  return (parameters) => {
    const openArView = (): void => navigation.navigate('ArView', parameters);
    if (canUseAr) openArView();
    else openPaywall('ar', openArView);
  };
}
