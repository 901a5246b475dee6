import type { ReactElement } from 'react';

import { PreferencesSection } from '@/components/account/PreferencesSection';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SecuritySection } from '@/components/account/SecuritySection';
import { SupportSection } from '@/components/account/SupportSection';
import { SubscriptionCard } from '@/components/billing';
import { Screen, ScreenHeader } from '@/components/ui';
import { useUser } from '@/hooks/account';

export function AccountScreen(): ReactElement | null {
  const user = useUser();
  if (!user) return null;

  return (
    <Screen isInTab header={<ScreenHeader title="Account" />}>
      <ProfileCard user={user} />
      <SubscriptionCard />
      <PreferencesSection />
      <SupportSection />
      <SecuritySection user={user} />
    </Screen>
  );
}
