import type { ReactElement } from 'react';

import { WelcomeLayout } from '@/components/account/WelcomeLayout';
import { WelcomePanel } from '@/components/account/WelcomePanel';

interface InvitationSignInProps {
  planName: string;
  onBack: () => void;
}

/** Sign-in and registration on the link's own route, so that the route can go on to the editor afterwards. */
export function InvitationSignIn({ planName, onBack }: InvitationSignInProps): ReactElement {
  return (
    <WelcomeLayout onBack={onBack}>
      <WelcomePanel isNewUser invitedPlanName={planName} />
    </WelcomeLayout>
  );
}
