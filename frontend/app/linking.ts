import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import type { RootStackParamList } from '@/types/navigation';

/** A share link is an address of the API, which the phone hands to the app as an app link. */
export function createLinking(apiUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['roomwright://', apiUrl],
    // The default gives up after 150 ms, and misses a link that arrives while the session is being restored.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Plans: 'plans', Account: 'account' } },
        Editor: 'plans/:planId',
        SharedPlan: 's/:token',
        ResetPassword: 'reset-password',
      },
    },
  };
}
