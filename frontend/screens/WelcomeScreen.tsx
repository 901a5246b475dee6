import type { ReactElement } from 'react';

import { WelcomeLayout } from '@/components/account/WelcomeLayout';
import { WelcomePanel } from '@/components/account/WelcomePanel';

export function WelcomeScreen(): ReactElement {
  return (
    <WelcomeLayout>
      <WelcomePanel />
    </WelcomeLayout>
  );
}
