import type { ReactElement } from 'react';

import { ArHome } from '@/components/ar/ArHome';
import { Screen, ScreenHeader } from '@/components/ui';

export function ArScreen(): ReactElement {
  return (
    <Screen isInTab header={<ScreenHeader title="AR" />}>
      <ArHome />
    </Screen>
  );
}
