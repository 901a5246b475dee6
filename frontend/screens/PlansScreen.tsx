import type { ReactElement } from 'react';

import { MyPlans } from '@/components/plans/MyPlans';

export function PlansScreen(): ReactElement {
  return <MyPlans />;
}
