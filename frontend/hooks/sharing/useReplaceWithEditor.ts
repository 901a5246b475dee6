import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/navigation';

/** Returns a function that replaces this route with a plan's editor. It needs an account. */
export function useReplaceWithEditor(): (planId: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return (planId) => {
    // After a sign-in on this route, no other is beneath it.
    if (navigation.canGoBack()) navigation.replace('Editor', { planId });
    else navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Editor', params: { planId } }] });
  };
}
