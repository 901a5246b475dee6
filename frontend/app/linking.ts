import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['roomwright://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Plans: 'plans', Account: 'account' } },
      Editor: 'plans/:planId',
      ResetPassword: 'reset-password',
    },
  },
};
