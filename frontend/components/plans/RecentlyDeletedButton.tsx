import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDeletedPlans } from '@/hooks/sync';

/** Absent while there is nothing to restore. */
export function RecentlyDeletedButton(): ReactElement | null {
  const navigation = useNavigation();
  const { status, plans } = useDeletedPlans();
  if (plans.length === 0 && status !== 'error') return null;
  return (
    <Button
      label="Recently deleted"
      icon="trash-outline"
      variant="plain"
      size="compact"
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
