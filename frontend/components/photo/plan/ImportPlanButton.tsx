import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { usePlanImportGuard } from '@/hooks/photo/usePlanImportGuard';

export function ImportPlanButton(): ReactElement {
  const navigation = useNavigation();
  const runImport = usePlanImportGuard();
  return (
    <Button
      label="Import a floor plan photo"
      icon="camera-outline"
      variant="tinted"
      onPress={() => runImport(() => navigation.navigate('PhotoToPlan'))}
    />
  );
}
